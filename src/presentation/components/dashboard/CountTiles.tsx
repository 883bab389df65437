import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Dashboard } from '../../../data/api/generated/types';
import type { TabScreenProps } from '../../navigation/routeParams';
import { type ColorName, spacing } from '../../theme';
import { Card, Icon, Row, Typography } from '../common';

// Multiplied by the font scale, so that the tiles wrap when their text is large.
const MIN_TILE_WIDTH = 88;

export function CountTiles({ dashboard }: { dashboard: Dashboard }) {
  const navigation = useNavigation<TabScreenProps<'Dashboard'>['navigation']>();
  return (
    <Row wrap align="stretch" gap="sm">
      <CountTile
        icon={Package}
        label="Open orders"
        count={dashboard.openOrderCount}
        onPress={() => navigation.navigate('CreatorOrders', { filter: 'open' })}
      />
      <CountTile
        icon={Layers}
        iconColor="warning"
        label="Low stock"
        count={dashboard.lowStock.totalCount}
        onPress={() => navigation.navigate('Products', { filter: 'lowStock' })}
      />
      <CountTile
        icon={MessageCircle}
        label="Unread"
        count={dashboard.unreadMessageCount}
        onPress={() =>
          navigation.navigate('CreatorThreads', { filter: 'unread' })
        }
      />
    </Row>
  );
}

interface CountTileProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  label: string;
  count: number;
  onPress(): void;
}

function CountTile({
  icon,
  iconColor = 'primaryText',
  label,
  count,
  onPress,
}: CountTileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessibilityLabel={`${label}: ${count}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Row justify="space-between" gap="xs" style={styles.countRow}>
        <Icon icon={icon} color={iconColor} />
        <Typography variant="headline" numberOfLines={1} adjustsFontSizeToFit>
          {count.toLocaleString('en')}
        </Typography>
      </Row>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  countRow: { paddingRight: spacing.md },
  // Without right padding, the longest label fits on one line on a narrow phone.
  tile: { flexGrow: 1, gap: 2, padding: spacing.md, paddingRight: 0 },
});
