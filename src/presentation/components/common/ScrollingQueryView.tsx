import { QueryView, type QueryViewProps } from './QueryView';
import { ScrollContent } from './ScrollContent';

const DETAILS_SKELETON_HEIGHTS = [112, 232, 72, 152];

/** A QueryView as the scrolling body of a Screen. Pulling it down refetches `query`. */
export function ScrollingQueryView<Data>({
  query,
  skeletonHeights = DETAILS_SKELETON_HEIGHTS,
  children,
}: QueryViewProps<Data>) {
  return (
    <QueryView query={query} skeletonHeights={skeletonHeights}>
      {data => (
        <ScrollContent onRefresh={query.refetch}>
          {children(data)}
        </ScrollContent>
      )}
    </QueryView>
  );
}
