import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ShopSummary } from '../../../data/api/generated/types';
import { useFollowedShops } from '../../hooks/follows';
import {
  AccentThemeProvider,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';
import { Avatar, Touchable, Typography } from '../common';
import { HorizontalSection } from './HorizontalSection';

export function FollowedShops() {
  return (
    <HorizontalSection
      title="Following"
      query={useFollowedShops()}
      getItemKey={shop => shop.id}
      renderItem={shop => <FollowedShop shop={shop} />}
    />
  );
}

function FollowedShop({ shop }: { shop: ShopSummary }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Shop', { slug: shop.slug })}
      style={styles.shop}
    >
      <View style={[styles.ring, { borderColor: shop.accentColor }]}>
        <AccentThemeProvider accentColor={shop.accentColor}>
          <Avatar name={shop.displayName} url={shop.avatarUrl} size={60} />
        </AccentThemeProvider>
      </View>
      <Typography
        variant="caption"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {shop.displayName}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.pill, borderWidth: 2, padding: 3 },
  shop: { alignItems: 'center', gap: spacing.xs, width: 80 },
});
