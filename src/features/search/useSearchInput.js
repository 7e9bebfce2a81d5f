import { useEffect, useMemo, useState } from 'react';

import { normalizeQueryText, parseQuery } from '../../domain/search/query';

// A single letter matches only as a whole word, so searching at once would empty the results between two keys.
const FINAL_LETTER_PATTERN = /[\s\p{P}][\p{Ll}\p{Lu}\p{N}]$/u;
const FINAL_LETTER_DELAY_MS = 500;

/** Returns the state of a search field. `queryText` and its `phrases` follow `text` after `delayMs`. */
export function useSearchInput(delayMs) {
  const [text, setText] = useState('');
  const [queryText, setQueryText] = useState('');
  const nextQueryText = normalizeQueryText(text);
  const nextDelayMs = FINAL_LETTER_PATTERN.test(text) ? FINAL_LETTER_DELAY_MS : delayMs;
  if (nextDelayMs === 0 && queryText !== nextQueryText) setQueryText(nextQueryText);
  useEffect(() => {
    if (queryText === nextQueryText) return undefined;
    const timer = setTimeout(() => setQueryText(nextQueryText), nextDelayMs);
    return () => clearTimeout(timer);
  }, [queryText, nextQueryText, nextDelayMs]);
  const phrases = useMemo(() => parseQuery(queryText), [queryText]);
  return { text, setText, queryText, phrases };
}
