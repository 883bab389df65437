import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { ShopSummary } from '../../../data/api/generated/types';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Avatar, Column, Row, Typography } from '../common';

const AVATAR_DIAMETER = 80;
const RING_WIDTH = 4;

interface ShopBrandingProps {
  shop: Pick<ShopSummary, 'displayName' | 'bio' | 'avatarUrl' | 'bannerUrl'>;
  bannerHeight?: number;
  /** Buttons beside the avatar. */
  actions?: ReactNode;
}

/** A shop's banner, avatar, name and bio. It takes the accent from an AccentThemeProvider. */
export function ShopBranding({
  shop,
  bannerHeight = 112,
  actions,
}: ShopBrandingProps) {
  const { colors } = useTheme();
  return (
    <View>
      <ShopBanner url={shop.bannerUrl} height={bannerHeight} />
      <Column gap="sm" style={styles.details}>
        <Row align="flex-start" gap="sm">
          <View style={[styles.ring, { backgroundColor: colors.background }]}>
            <Avatar
              name={shop.displayName}
              url={shop.avatarUrl}
              size={AVATAR_DIAMETER}
            />
          </View>
          <Row fill wrap justify="flex-end" gap="sm" style={styles.actions}>
            {actions}
          </Row>
        </Row>
        <View>
          <Typography variant="headline" role="heading">
            {shop.displayName}
          </Typography>
          {shop.bio ? (
            <Typography color="textSecondary">{shop.bio}</Typography>
          ) : null}
        </View>
      </Column>
    </View>
  );
}

/** The banner image, or the accent color for a shop without one. */
export function ShopBanner({
  url,
  height,
}: {
  url: string | null;
  height: number;
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ height, backgroundColor: colors.primary }}>
      {url ? (
        <Image source={{ uri: url }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.sm },
  details: { paddingHorizontal: sizes.screenMargin },
  ring: {
    borderRadius: radii.pill,
    marginTop: -AVATAR_DIAMETER / 2,
    padding: RING_WIDTH,
  },
});
