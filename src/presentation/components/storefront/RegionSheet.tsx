import { useDispatch } from 'react-redux';

import {
  countryOptions,
  currencyOptions,
  getDefaultRegion,
} from '../../../domain/regions';
import { useRegion } from '../../hooks/useRegion';
import { setRegion } from '../../redux/preferencesSlice';
import { Button, Select, Sheet } from '../common';
import { Field } from '../forms';

/** Changes the fan's ship-to country and currency. Each choice applies at once. */
export function RegionSheet({ onClose }: { onClose(): void }) {
  const dispatch = useDispatch();
  const region = useRegion();
  return (
    <Sheet title="Country and currency" onClose={onClose}>
      <Field label="Ship to" hint="Shipping, VAT and duties depend on it.">
        <Select
          label="Ship to"
          options={countryOptions}
          value={region.country}
          onSelect={country => dispatch(setRegion(getDefaultRegion(country)))}
        />
      </Field>
      <Field label="Currency">
        <Select
          label="Currency"
          options={currencyOptions}
          value={region.currency}
          onSelect={currency => dispatch(setRegion({ ...region, currency }))}
        />
      </Field>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
