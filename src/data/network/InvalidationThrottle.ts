import { INVALIDATION_INTERVAL_MS } from '../../constants/timing';

/** Refetches a resource at once, and merges the burst of invalidations that follows into one more. */
export class InvalidationThrottle {
  private readonly staleResources = new Set<string>();
  private readonly throttledResources = new Set<string>();

  constructor(
    private readonly refetchResource: (resource: string) => Promise<void>,
  ) {}

  invalidateResource(resource: string): void {
    this.staleResources.add(resource);
    if (!this.throttledResources.has(resource)) {
      void this.refetchWhileStale(resource);
    }
  }

  private async refetchWhileStale(resource: string): Promise<void> {
    this.throttledResources.add(resource);
    while (this.staleResources.delete(resource)) {
      // A refetch cancels the previous one, so on a slow network none would finish without waiting.
      await Promise.allSettled([
        this.refetchResource(resource),
        new Promise<void>(resolve =>
          setTimeout(resolve, INVALIDATION_INTERVAL_MS),
        ),
      ]);
    }
    this.throttledResources.delete(resource);
  }
}
