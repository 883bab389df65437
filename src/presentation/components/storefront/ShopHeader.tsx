import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { PublicShop } from '../../../data/api/generated/types';
import { SOCIAL_LINK_LABELS } from '../../../domain/socialLinks';
import { pluralizeCount } from '../../../domain/text';
import { useSignInRequirement } from '../../hooks/useSignInRequirement';
import { useDeviceServices } from '../../runtime/RuntimeContext';
import { sizes, spacing } from '../../theme';
import { Button, OfflineBanner, Row, Typography } from '../common';
import { FollowButton } from './FollowButton';
import { RegionButton } from './RegionButton';
import { ShopBranding } from './ShopBranding';

interface ShopHeaderProps {
  shop: PublicShop;
  bannerHeight: number;
  includesVat: boolean;
}

export function ShopHeader({
  shop,
  bannerHeight,
  includesVat,
}: ShopHeaderProps) {
  const { openExternalUrl } = useDeviceServices();
  return (
    <View>
      <ShopBranding
        shop={shop}
        bannerHeight={bannerHeight}
        actions={<ShopActions shop={shop} />}
      />
      <Row wrap style={styles.socialLinks}>
        {shop.socialLinks.map(({ type, url }) => (
          <Button
            key={type}
            label={SOCIAL_LINK_LABELS[type]}
            variant="link"
            size="small"
            onPress={() => openExternalUrl(url)}
          />
        ))}
      </Row>
      <Row wrap justify="space-between" style={styles.listHeading}>
        <Typography variant="bodyStrong" role="heading">
          {pluralizeCount(shop.productCount, 'product')}
        </Typography>
        <RegionButton includesVat={includesVat} />
      </Row>
      <OfflineBanner />
    </View>
  );
}

function ShopActions({ shop }: { shop: PublicShop }) {
  const navigation = useNavigation();
  const requireSignIn = useSignInRequirement();

  if (shop.isOwnShop) {
    return (
      <Button
        label="Edit shop"
        variant="tonal"
        size="small"
        onPress={() => navigation.navigate('ShopSetup')}
      />
    );
  }
  return (
    <>
      <Button
        label="Message"
        variant="tonal"
        size="small"
        onPress={() =>
          requireSignIn(() =>
            navigation.navigate('Thread', { shopSlug: shop.slug }),
          )
        }
      />
      <FollowButton shop={shop} />
    </>
  );
}

const styles = StyleSheet.create({
  listHeading: { columnGap: spacing.md, paddingHorizontal: sizes.screenMargin },
  // Offsets the padding of a link button, so that its text aligns with the bio.
  socialLinks: {
    columnGap: spacing.sm,
    paddingHorizontal: sizes.screenMargin - spacing.xs,
  },
});
