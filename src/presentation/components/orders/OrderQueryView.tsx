import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryView, ScrollContent } from '../common';

interface OrderQueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** The scrolling body of an order's or a return's screen. */
export function OrderQueryView<Data>({
  query,
  children,
}: OrderQueryViewProps<Data>) {
  return (
    <QueryView query={query} skeletonHeights={[112, 232, 72, 152]}>
      {data => (
        <ScrollContent onRefresh={query.refetch}>
          {children(data)}
        </ScrollContent>
      )}
    </QueryView>
  );
}
