import { useQuery } from '@tanstack/react-query';

import { fetchAddressFormat } from '../../data/api/addresses';
import { useApi } from '../runtime/RuntimeContext';

export function useAddressFormat(country: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['addressFormats', country],
    queryFn: () => fetchAddressFormat(api, country),
    staleTime: Infinity,
  });
}
