import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  type PressActionProps,
  usePressAction,
} from '../../hooks/usePressAction';
import {
  type ColorName,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant =
  'primary' | 'tonal' | 'destructive' | 'link' | 'plain' | 'floating';

const COLORS_BY_VARIANT: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primaryText', background: 'primaryContainer' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  link: { foreground: 'primaryText' },
  plain: { foreground: 'text' },
  floating: { foreground: 'text', background: 'background' },
};

interface CommonButtonProps extends PressActionProps {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
}

interface ButtonFrameProps extends CommonButtonProps {
  variant: ButtonVariant;
  iconSize: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function ButtonFrame({
  label,
  icon,
  iconSize,
  variant,
  style,
  children,
  ...actionProps
}: ButtonFrameProps) {
  const { colors } = useTheme();
  const { isBusy, touchableProps } = usePressAction(actionProps);
  const { foreground, background } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[
        styles.frame,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={iconSize} />
      )}
      {children}
    </Touchable>
  );
}

export interface ButtonProps extends CommonButtonProps {
  size?: 'large' | 'small';
  /** Shares a row equally with the other buttons that fill it. */
  fill?: boolean;
  /** Replaces `label` for screen readers where it is ambiguous, as in a list. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  fill,
  ...props
}: ButtonProps) {
  const isSmall = size === 'small';
  return (
    <ButtonFrame
      {...props}
      label={accessibilityLabel}
      variant={variant}
      iconSize={sizes.smallIcon}
      style={[
        styles.padded,
        !isSmall && styles.large,
        variant === 'link' && styles.link,
        fill && styles.fill,
      ]}
    >
      <Typography
        variant={isSmall ? 'labelStrong' : 'button'}
        color={COLORS_BY_VARIANT[variant].foreground}
        align="center"
        maxFontSizeMultiplier={fill ? MAX_COMPACT_FONT_SCALE : undefined}
      >
        {label}
      </Typography>
    </ButtonFrame>
  );
}

interface IconButtonProps extends CommonButtonProps {
  icon: LucideIcon;
  size?: number;
  badgeCount?: number;
}

/** A round button. Only screen readers get its `label`. */
export function IconButton({
  variant = 'plain',
  size = sizes.touchTarget,
  badgeCount = 0,
  ...props
}: IconButtonProps) {
  return (
    <ButtonFrame
      {...props}
      variant={variant}
      iconSize={sizes.icon}
      style={{ width: size, height: size }}
    >
      <CountBadge count={badgeCount} style={styles.badge} />
    </ButtonFrame>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: -2, top: -2 },
  fill: { flex: 1 },
  frame: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  large: { minHeight: sizes.button },
  link: { paddingHorizontal: spacing.xs },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
