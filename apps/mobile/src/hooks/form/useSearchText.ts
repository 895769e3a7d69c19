import { useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 250;

interface SearchText {
  text: string;
  setText: (text: string) => void;
  /** The debounced text, trimmed and cut to `maxLength` code points. */
  query: string;
}

/** The state of a field whose text is searched on the server while the user types. */
export function useSearchText({ maxLength }: { maxLength: number }): SearchText {
  const [text, setText] = useState('');
  const query = Array.from(text.trim()).slice(0, maxLength).join('');
  return { text, setText, query: useDebouncedValue(query, SEARCH_DELAY_MS) };
}
