import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing, useTheme } from '../../theme';
import {
  BackButton,
  Column,
  GradientView,
  Screen,
  ScrollContent,
  Typography,
} from '../common';
import { Logo } from './Logo';

/** The gradient header with the logo, under a rounded card that holds `children`. */
export function BrandHeaderLayout({
  hasBackButton = false,
  children,
}: PropsWithChildren<{ hasBackButton?: boolean }>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <Screen>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollContent isFullWidth>
        <GradientView
          style={[styles.header, { paddingTop: insets.top + spacing.xl }]}
        >
          <Logo width={108} />
          <Typography variant="title" color="onGradient" style={styles.name}>
            Fanfold
          </Typography>
          <Typography color="onGradient" align="center">
            Merch from the people you follow
          </Typography>
          {hasBackButton && (
            <View style={[styles.backButton, { top: insets.top + spacing.sm }]}>
              <BackButton variant="floating" />
            </View>
          )}
        </GradientView>
        <Column
          gap="lg"
          style={[styles.card, { backgroundColor: colors.background }]}
        >
          {children}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { left: sizes.screenMargin, position: 'absolute' },
  card: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexGrow: 1,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.xl,
    paddingTop: radii.sheet,
  },
  header: {
    alignItems: 'center',
    flexGrow: 2,
    justifyContent: 'center',
    maxHeight: 360,
    paddingBottom: radii.sheet + spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  name: { fontSize: 36, lineHeight: 48, marginTop: spacing.md },
});
