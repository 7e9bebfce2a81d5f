import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { splitIntoBatches } from '../arrays';

const SECTION_LINE_COUNT = 20;
// Text layout is slow for very long lines, such as those of minified JSON.
const LINE_SEGMENT = /[^]{1,1000}/gu;

/** Decodes a text file into groups of lines, which a list renders on demand. */
export function decodeTextSections(bytes) {
  const text = legacyHookDecode(bytes, 'utf-8').trimEnd();
  if (text === '') return [];
  const lines = text.split(/\r\n?|\n/).flatMap((line) => line.match(LINE_SEGMENT) ?? '');
  // A browser gives a trailing empty line no height.
  return splitIntoBatches(lines, SECTION_LINE_COUNT).map((batch) => batch.join('\n').replace(/\n$/, '\n '));
}
