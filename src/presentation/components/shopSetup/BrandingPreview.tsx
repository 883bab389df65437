import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { ShopFormValues } from '../../../domain/forms/shopForm';
import { AccentThemeProvider, spacing, useTheme } from '../../theme';
import { Badge, Card } from '../common';
import { ShopBranding } from '../storefront/ShopBranding';

/** The top of the shop page, as fans will see it with the form's current values. */
export function BrandingPreview() {
  const { colors } = useTheme();
  const { control } = useFormContext<ShopFormValues>();
  const [displayName, bio, avatar, banner, accentColor] = useWatch({
    control,
    name: [
      'displayName',
      'bio',
      'avatarImageId',
      'bannerImageId',
      'accentColor',
    ],
  });

  return (
    <AccentThemeProvider accentColor={accentColor}>
      <Card style={[styles.card, { backgroundColor: colors.background }]}>
        <ShopBranding
          shop={{
            displayName: displayName.trim() || 'Your shop',
            bio: bio.trim(),
            avatarUrl: avatar?.previewUrl ?? null,
            bannerUrl: banner?.previewUrl ?? null,
          }}
          bannerHeight={96}
          actions={<Badge label="Preview" tone="primary" />}
        />
      </Card>
    </AccentThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: 0, paddingBottom: spacing.lg },
});
