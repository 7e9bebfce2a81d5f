import { canLoadInline, getPreviewKind, sanitizeFilename } from './attachments';

test.each([
  ['Übersicht 2027.pdf', 'Übersicht 2027.pdf'],
  ['../../mail.db', '_.._mail.db'],
  ['C:\\temp\\a.txt', 'C__temp_a.txt'],
  ['%2e%2e', '_2e_2e'],
  ['..', 'attachment'],
  ['', 'attachment'],
  ['photo\u202egpj.exe', 'photo_gpj.exe'],
  [`${'😀'.repeat(200)}.png`, `${'😀'.repeat(60)}.png`],
])('stores %j as one safe path segment', (filename, expected) => {
  expect(sanitizeFilename(filename)).toBe(expected);
});

test.each([
  ['image/JPEG', 'image'],
  ['text/plain; charset=utf-8', 'text'],
  ['image/svg+xml', null],
  ['text/html', null],
  ['application/zip', null],
])('previews %s as %s', (mime, expected) => {
  expect(getPreviewKind(mime)).toBe(expected);
});

test('does not download a very large inline image without a tap', () => {
  expect(canLoadInline({ isInline: true, size: 20_000_000 })).toBe(false);
});
