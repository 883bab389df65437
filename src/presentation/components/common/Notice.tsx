import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Tone, tones, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A Button of the variant "link". */
  action?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isError = tone === 'error';
  return (
    <Row
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon
        icon={icon ?? (isError ? CircleAlert : Info)}
        color={foreground}
        size={sizes.smallIcon}
      />
      <Column fill align="flex-start">
        {title ? (
          <Typography variant="labelStrong" color={foreground}>
            {title}
          </Typography>
        ) : null}
        <Typography variant="footnote" color={foreground}>
          {message}
        </Typography>
        {action ? <Column style={styles.action}>{action}</Column> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Offsets the button's padding, so that its label aligns with the message.
  action: { marginBottom: -spacing.sm, marginLeft: -spacing.xs },
  notice: { borderRadius: radii.input, padding: spacing.md },
});
