import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { getDefaultRegion, type Region } from '../../domain/regions';
import { selectChosenRegion } from '../redux/preferencesSlice';
import { useDeviceServices } from '../runtime/RuntimeContext';

/** Returns the fan's ship-to country and currency. */
export function useRegion(): Region {
  const { locale } = useDeviceServices();
  const chosenRegion = useSelector(selectChosenRegion);
  return useMemo(
    () => chosenRegion ?? getDefaultRegion(locale.getCountry()),
    [chosenRegion, locale],
  );
}
