import Coins from 'lucide-react-native/icons/coins';
import { useDispatch } from 'react-redux';

import { currencyOptions } from '../../../domain/regions';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRegion } from '../../hooks/useRegion';
import { setRegion } from '../../redux/preferencesSlice';
import { Button, OptionSheet } from '../common';

export function CurrencyButton() {
  const dispatch = useDispatch();
  const region = useRegion();
  const sheet = useDisclosure();
  return (
    <>
      <Button
        label={`Pay in ${region.currency}`}
        accessibilityLabel={`Currency: ${region.currency}`}
        icon={Coins}
        variant="tonal"
        size="small"
        fill
        requiresConnection
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title="Currency"
          options={currencyOptions}
          value={region.currency}
          onSelect={currency => dispatch(setRegion({ ...region, currency }))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
