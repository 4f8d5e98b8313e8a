import { tidyLine } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

/** What is in a search field, and the query to send once typing pauses. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [query] = useDebounce(tidyLine(text), 250);
  return { text, setText, query };
}
