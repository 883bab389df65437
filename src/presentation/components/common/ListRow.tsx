import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  type PressActionProps,
  usePressAction,
} from '../../hooks/usePressAction';
import { type ColorName, sizes, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
}: ListRowProps) {
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column fill>
        <Typography variant="bodyStrong" color={titleColor}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

interface MenuRowProps
  extends Omit<ListRowProps, 'titleColor'>, PressActionProps {
  icon?: LucideIcon;
  isDestructive?: boolean;
}

/** A ListRow that can be pressed. It ends in a chevron unless `trailing` is given. */
export function MenuRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  ...actionProps
}: MenuRowProps) {
  const { colors } = useTheme();
  const { isBusy, touchableProps } = usePressAction(actionProps);
  const color = isDestructive ? 'error' : 'text';
  return (
    <Touchable
      {...touchableProps}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
    >
      <ListRow
        title={title}
        titleColor={color}
        subtitle={subtitle}
        leading={icon ? <Icon icon={icon} color={color} /> : leading}
        trailing={
          isBusy ? (
            <ActivityIndicator color={colors.primaryText} />
          ) : (
            (trailing ?? <Icon icon={ChevronRight} size={sizes.smallIcon} />)
          )
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: spacing.sm },
});
