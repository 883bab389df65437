import { useQueryClient } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';

import { followKeys } from '../../hooks/follows';
import { useShopSearch } from '../../hooks/storefront';
import { PaginatedList, StatusView } from '../common';
import { FollowedShops } from './FollowedShops';
import { SectionHeading } from './HorizontalSection';
import { ShopCard } from './ShopCard';
import { UpcomingReleases } from './UpcomingReleases';

/** Lists the matches of `searchText` or, without one, followed shops and then the newest. */
export function ShopResults({ searchText }: { searchText: string }) {
  const queryClient = useQueryClient();
  const shopsQuery = useShopSearch(searchText);
  const isSearching = searchText !== '';

  return (
    <PaginatedList
      query={shopsQuery}
      onRefresh={() =>
        Promise.all([
          shopsQuery.refetch(),
          queryClient.invalidateQueries({ queryKey: followKeys.all }),
        ])
      }
      header={
        isSearching ? undefined : (
          <>
            <FollowedShops />
            <UpcomingReleases />
            <SectionHeading title="New shops" />
          </>
        )
      }
      renderItem={shop => <ShopCard shop={shop} />}
      emptyView={
        isSearching ? (
          <StatusView
            icon={SearchX}
            tone="neutral"
            title="No shops found"
            message="Try another spelling, or paste the link that the creator shared."
          />
        ) : (
          <StatusView
            icon={Store}
            title="No shops yet"
            message="Have a link from a creator? Paste it above."
          />
        )
      }
    />
  );
}
