import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { ShopSummary } from '../../../data/api/generated/types';
import { AccentThemeProvider, spacing } from '../../theme';
import { Avatar, Card, Column, Row, Typography } from '../common';
import { ShopBanner } from '../storefront/ShopBranding';

const BANNER_HEIGHT = 96;

export function ShopCard({ shop }: { shop: ShopSummary }) {
  const navigation = useNavigation();
  return (
    <AccentThemeProvider accentColor={shop.accentColor}>
      <Card
        onPress={() => navigation.navigate('Shop', { slug: shop.slug })}
        style={styles.card}
      >
        {shop.bannerThumbnailUrl !== null && (
          <ShopBanner url={shop.bannerThumbnailUrl} height={BANNER_HEIGHT} />
        )}
        <Row gap="md" style={styles.details}>
          <Avatar name={shop.displayName} url={shop.avatarUrl} />
          <Column fill>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {shop.displayName}
            </Typography>
            {shop.bio ? (
              <Typography
                variant="footnote"
                color="textSecondary"
                numberOfLines={2}
              >
                {shop.bio}
              </Typography>
            ) : null}
          </Column>
        </Row>
      </Card>
    </AccentThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: 'hidden', padding: 0 },
  details: { padding: spacing.md },
});
