import { useEffect, useState } from 'react';

import { INPUT_DEBOUNCE_MS } from '../../constants/timing';

export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), INPUT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
