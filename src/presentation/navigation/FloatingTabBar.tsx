import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Touchable, Typography } from '../components/common';
import {
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../theme';
import type { TabDefinition } from './tabs';

export function FloatingTabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: TabDefinition[] }) {
  const { colors } = useTheme();
  // Screens read this height to keep their content clear of the bar.
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View
        style={[
          styles.scrim,
          {
            backgroundColor: colors.background,
            boxShadow: `0 0 24px 24px ${colors.background}`,
          },
        ]}
      />
      <Row
        role="tablist"
        style={[
          styles.capsule,
          {
            backgroundColor: colors.card,
            borderColor: colors.inputBorder,
            boxShadow: `0 6px 24px ${colors.shadow}`,
          },
        ]}
      >
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </Row>
    </View>
  );
}

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({
  tab: { label, icon, Badge },
  isSelected,
  onPress,
}: TabButtonProps) {
  const { colors } = useTheme();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon icon={icon} color={color} />
      <Typography
        variant="micro"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
      {Badge && (
        <View style={styles.badge}>
          <Badge />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { left: '56%', position: 'absolute', top: 2 },
  capsule: { borderRadius: radii.pill, borderWidth: 1, padding: 5 },
  container: {
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  // Tabs are as wide as their labels, so that five fit. A short label still needs a touch target.
  label: { minWidth: sizes.touchTarget },
  // Hides the content that scrolls between the capsule and the bottom edge.
  scrim: { bottom: 0, left: 0, position: 'absolute', right: 0, top: '40%' },
  tab: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: 54,
  },
});
