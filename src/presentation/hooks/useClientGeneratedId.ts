import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/**
 * Returns the id for the one resource that a form creates. It stays the same while the form is
 * mounted, so that submitting again after a lost response creates no duplicate.
 */
export function useClientGeneratedId(): string {
  const [id] = useState(() => generateUuid());
  return id;
}
