import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { IconCircle } from './Icon';
import { Column } from './Layout';
import { Typography } from './Typography';

export interface StatusViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** A centered empty, error or result state, with the next action. */
export function StatusView({
  icon,
  tone,
  title,
  message,
  action,
}: StatusViewProps) {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <Column gap="xs">
        <Typography variant="heading" role="heading" align="center">
          {title}
        </Typography>
        {message ? (
          <Typography color="textSecondary" align="center">
            {message}
          </Typography>
        ) : null}
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 200 },
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
});
