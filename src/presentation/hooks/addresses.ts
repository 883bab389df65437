import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchAddressFormat } from '../../data/api/addresses';
import type { Address } from '../../data/api/generated/types';
import { formatAddressLines } from '../../domain/addresses';
import { useApi } from '../runtime/RuntimeContext';

export function useAddressFormat(country: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['addressFormats', country],
    queryFn: country ? () => fetchAddressFormat(api, country) : skipToken,
    staleTime: Infinity,
  });
}

/** Loads the country's format only for an address with a region, which is stored as a code. */
export function useAddressLines(address: Address | null | undefined): string[] {
  const formatQuery = useAddressFormat(
    address?.region ? address.country : undefined,
  );
  return address ? formatAddressLines(address, formatQuery.data) : [];
}
