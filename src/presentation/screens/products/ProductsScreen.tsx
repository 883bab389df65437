import { useNavigation, useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useState } from 'react';

import type { CreatorProductSummary } from '../../../data/api/generated/types';
import type { ProductFilter } from '../../../domain/products';
import {
  FilterChips,
  IconButton,
  PaginatedList,
  Row,
  Screen,
  StatusView,
} from '../../components/common';
import { ProductActionsSheet } from '../../components/products/ProductActionsSheet';
import { ProductRow } from '../../components/products/ProductRow';
import { useOwnProducts } from '../../hooks/products';
import type { TabScreenProps } from '../../navigation/routeParams';

type Props = TabScreenProps<'Products'>;

const FILTER_OPTIONS: { value: ProductFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'lowStock', label: 'Low stock' },
  { value: 'published', label: 'Published' },
  { value: 'draft', label: 'Drafts' },
  { value: 'archived', label: 'Archived' },
];

const EMPTY_TITLE_BY_FILTER = {
  lowStock: 'Nothing is running low',
  published: 'Nothing is published',
  draft: 'No drafts',
  archived: 'Nothing is archived',
};

export function ProductsScreen() {
  const navigation = useNavigation<Props['navigation']>();
  const filter = useRoute<Props['route']>().params?.filter ?? 'all';
  const query = useOwnProducts(filter);
  // Keeps the counts visible while another filter loads.
  const unfilteredList = useOwnProducts('all').data;
  const counts = (query.data ?? unfilteredList)?.pages[0]?.counts;
  const [selectedProduct, setSelectedProduct] =
    useState<CreatorProductSummary | null>(null);

  const addAction = {
    label: 'Add a product',
    requiresConnection: true,
    onPress: () => navigation.navigate('ProductEditor'),
  };
  const emptyView =
    filter === 'all' ? (
      <StatusView
        icon={Shirt}
        title="No products yet"
        message="Start with a photo and a price. You can keep it as a draft until it's ready."
        action={{ ...addAction, label: 'Add your first product' }}
      />
    ) : (
      <StatusView
        icon={Shirt}
        title={EMPTY_TITLE_BY_FILTER[filter]}
        action={{
          label: 'Show all products',
          variant: 'tonal',
          onPress: () => navigation.setParams({ filter: 'all' }),
        }}
      />
    );

  return (
    <Screen
      title="Products"
      headerAction={
        <Row gap="sm">
          <IconButton
            icon={TicketPercent}
            label="Discount codes"
            variant="tonal"
            onPress={() => navigation.navigate('DiscountCodes')}
          />
          <IconButton {...addAction} icon={Plus} variant="primary" />
        </Row>
      }
    >
      <FilterChips
        options={FILTER_OPTIONS.map(option => ({
          ...option,
          count: counts?.[option.value],
        }))}
        value={filter}
        onChange={value => navigation.setParams({ filter: value })}
      />
      <PaginatedList
        key={filter}
        query={query}
        renderItem={product => (
          <ProductRow
            product={product}
            onShowActions={() => setSelectedProduct(product)}
          />
        )}
        emptyView={emptyView}
      />
      {selectedProduct && (
        <ProductActionsSheet
          product={selectedProduct}
          onClose={() => setSelectedProduct(null)}
        />
      )}
    </Screen>
  );
}
