import { normalizeLinkUrl } from './links';

test.each([
  [' example.org/menu?day=1 ', 'https://example.org/menu?day=1'],
  ['example.org:8443', 'https://example.org:8443'],
  ['http://example.org', 'http://example.org'],
  ['ada@studio.example', 'mailto:ada@studio.example'],
  ['javascript:alert(1)', null],
  ['the menu', null],
])('normalizes %j', (text, expected) => {
  expect(normalizeLinkUrl(text)).toBe(expected);
});
