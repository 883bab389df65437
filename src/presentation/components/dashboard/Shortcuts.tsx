import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wallet from 'lucide-react-native/icons/wallet';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';
import { IconCircle, Row, Touchable, Typography } from '../common';

// Multiplied by the font scale, so that the shortcuts wrap when their text is large.
const MIN_SHORTCUT_WIDTH = 72;

const SHORTCUTS = [
  { name: 'Analytics', icon: ChartLine },
  { name: 'Fulfillment', icon: Warehouse },
  { name: 'Payouts', icon: Wallet },
  { name: 'Share', icon: QrCode },
] as const;

export function Shortcuts() {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap style={styles.row}>
      {SHORTCUTS.map(({ name, icon }) => (
        <Touchable
          key={name}
          onPress={() => navigation.navigate(name)}
          style={[
            styles.shortcut,
            { flexBasis: MIN_SHORTCUT_WIDTH * fontScale },
          ]}
        >
          <IconCircle icon={icon} size={48} />
          <Typography variant="captionStrong">{name}</Typography>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.md },
  shortcut: { alignItems: 'center', flexGrow: 1, gap: spacing.xs },
});
