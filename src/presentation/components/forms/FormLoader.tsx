import { QueryFallback, type QueryViewProps, Screen } from '../common';

const FORM_SKELETON_HEIGHTS = [136, 76, 76, 96, 76];

/** A QueryView whose children render their own FormScreen. Until then it renders a Screen itself. */
export function FormLoader<Data>({
  title,
  query,
  children,
}: Omit<QueryViewProps<Data>, 'skeletonHeights'> & { title: string }) {
  return query.data === undefined ? (
    <Screen title={title}>
      <QueryFallback query={query} skeletonHeights={FORM_SKELETON_HEIGHTS} />
    </Screen>
  ) : (
    children(query.data)
  );
}
