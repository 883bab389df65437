import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  typography,
  type TypographyVariant,
  useTheme,
} from '../../theme';

interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Makes text in a row wrap instead of pushing its siblings off the screen.
  text: { flexShrink: 1 },
});
