import { choosePreview, splitAtMatches } from './highlights';
import { parseQuery } from './query';
import { buildHeaders, CLEO } from '../../../test/factories';

test.each([
  ['Lunch at the Café?', 'cafe lun', '[Lunch] at the [Café]?'],
  ['Die Straße', 'STRASSE', 'Die [Straße]'],
  ['Годовой отчёт', 'отчет', 'Годовой [отчёт]'],
  ['明天的会议，议会', '会议', '明天的[会议]，议会'],
  ['Ada <ada@studio.example>', 'ada@stu', 'Ada <[ada@studio].example>'],
  ['Book plan B', 'b', 'Book plan [B]'],
  ['Harbour', 'bour', 'Harbour'],
])('marks "%s" for the query "%s"', (text, query, expected) => {
  const segments = splitAtMatches(text, parseQuery(query));
  expect(segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('')).toBe(
    expected,
  );
});

describe('choosePreview', () => {
  const result = {
    headers: buildHeaders({ cc: [CLEO] }),
    snippet: 'Hello Sam',
    bodyText: 'Hello Sam, after a long discussion we agreed on\nthe harbour office.',
    filenames: ['photo.jpg', 'lease.pdf'],
  };

  test.each([
    [
      'the body from shortly before the match',
      'harbour',
      { kind: 'body', text: '…we agreed on the harbour office.' },
    ],
    ['the matching file name', 'lease', { kind: 'filename', text: 'lease.pdf' }],
    ['a participant who is not in the title', 'cleo', { kind: 'participant', text: 'Cleo Marsh' }],
    ['the snippet when the title shows the match', 'ada', { kind: 'body', text: 'Hello Sam' }],
  ])('returns %s', (_description, query, expected) => {
    expect(choosePreview(result, parseQuery(query), 'Ada Byrne Plans')).toEqual(expected);
  });
});
