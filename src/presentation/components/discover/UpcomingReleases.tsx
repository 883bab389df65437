import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { UpcomingRelease } from '../../../data/api/generated/types';
import { convertToDeviceTimeMs } from '../../../domain/countdown';
import { useUpcomingReleases } from '../../hooks/follows';
import { spacing } from '../../theme';
import { Card, Column, Row, Thumbnail, Typography } from '../common';
import { ReleaseBadge } from '../storefront/ReleaseBadge';
import { HorizontalSection } from './HorizontalSection';

export function UpcomingReleases() {
  const releasesQuery = useUpcomingReleases();
  const clockOffsetMs = releasesQuery.data?.pages[0]?.clockOffsetMs ?? 0;
  return (
    <HorizontalSection
      title="Coming up"
      query={releasesQuery}
      getItemKey={release => release.productId}
      renderItem={release => (
        <ReleaseCard release={release} clockOffsetMs={clockOffsetMs} />
      )}
    />
  );
}

interface ReleaseCardProps {
  release: UpcomingRelease;
  clockOffsetMs: number;
}

function ReleaseCard({ release, clockOffsetMs }: ReleaseCardProps) {
  const navigation = useNavigation();
  const { shop, productId } = release;
  return (
    <Card
      onPress={() =>
        navigation.navigate('Product', { slug: shop.slug, productId })
      }
      style={styles.card}
    >
      <Thumbnail url={release.thumbnailUrl} size={80} />
      <Column fill>
        <Typography variant="bodyStrong" numberOfLines={1}>
          {release.title}
        </Typography>
        <Typography variant="caption" color="textSecondary" numberOfLines={1}>
          {shop.displayName}
        </Typography>
        <Row style={styles.badge}>
          <ReleaseBadge
            releaseTimeMs={convertToDeviceTimeMs(
              release.releaseAt,
              clockOffsetMs,
            )}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.sm },
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: spacing.sm,
    width: 272,
  },
});
