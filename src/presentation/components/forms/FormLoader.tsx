import type { ComponentProps } from 'react';

import { QueryView, Screen } from '../common';

const FORM_SKELETON_HEIGHTS = [136, 76, 76, 96, 76];

/** A QueryView whose children render their own FormScreen. Until then it renders a Screen itself. */
export function FormLoader<Data>({
  title,
  query,
  children,
}: ComponentProps<typeof QueryView<Data>> & { title: string }) {
  return query.data === undefined ? (
    <Screen title={title}>
      <QueryView query={query} skeletonHeights={FORM_SKELETON_HEIGHTS}>
        {children}
      </QueryView>
    </Screen>
  ) : (
    children(query.data)
  );
}
