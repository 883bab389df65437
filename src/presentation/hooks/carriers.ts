import { useQuery } from '@tanstack/react-query';

import { fetchCarriers } from '../../data/api/carriers';
import { PERSISTED_QUERY_OPTIONS } from '../../data/cache/queryOptions';
import { useApi } from '../runtime/RuntimeContext';

export function useCarriers() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['carriers'],
    queryFn: () => fetchCarriers(api),
  });
}
