import type { PlatformLinks } from '../../data/api/generated/types';
import { fetchPlatformLinks } from '../../data/api/platformLinks';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns a function that opens one of the URLs in the server's settings. */
export function useOpenPlatformLink(): (
  name: keyof PlatformLinks,
) => Promise<void> {
  const { api, services } = useRuntime();
  return async name => {
    const links = await fetchPlatformLinks(api);
    await services.openExternalUrl(links[name]);
  };
}
