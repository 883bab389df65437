import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { getCountryName } from '../../../domain/regions';
import { joinDetails } from '../../../domain/text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRegion } from '../../hooks/useRegion';
import { sizes, spacing } from '../../theme';
import { Icon, Touchable, Typography } from '../common';
import { RegionSheet } from './RegionSheet';

/** Names the country and currency of the prices on the screen, and opens their picker. */
export function RegionButton({ includesVat }: { includesVat?: boolean }) {
  const { country, currency } = useRegion();
  const sheet = useDisclosure();
  const text = joinDetails(
    getCountryName(country),
    currency,
    includesVat && 'incl. VAT',
  );
  return (
    <>
      <Touchable
        aria-label={`Country and currency: ${text}`}
        onPress={sheet.open}
        style={styles.button}
      >
        <Typography variant="caption" color="textSecondary" align="right">
          {text}
        </Typography>
        <Icon icon={ChevronDown} color="textSecondary" size={14} />
      </Touchable>
      {sheet.isOpen && <RegionSheet onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
