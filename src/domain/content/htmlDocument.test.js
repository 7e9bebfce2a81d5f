import { buildHtmlDocument } from './htmlDocument';

const remoteImageUrls = Array.from({ length: 11 }, (_, index) => `https://shop.example/${index}.png`);
const buildDocument = (html, options) =>
  buildHtmlDocument({ html, remoteImageUrls }, { areImagesAllowed: false, ...options });

test('contains no remote URL while images are blocked', () => {
  const html = '<img src="kithmail-remote:0"><p style="background:url(kithmail-remote:1)">';

  expect(buildDocument(html)).not.toMatch(/shop\.example|kithmail-remote/);
});

test('forbids every request while images are blocked', () => {
  expect(buildDocument('')).toContain("default-src 'none'; img-src data:; style-src 'unsafe-inline';");
});

test('permits only images once they are allowed', () => {
  expect(buildDocument('', { areImagesAllowed: true })).toContain(
    "default-src 'none'; img-src data: https: http:; style-src 'unsafe-inline';",
  );
});

test('substitutes each allowed image by its whole index', () => {
  expect(buildDocument('<img src="kithmail-remote:10">', { areImagesAllowed: true })).toContain(
    '<img src="https://shop.example/10.png">',
  );
});

test('shows an inline image while remote images are blocked', () => {
  const partUris = { '1.2#0': 'data:image/png;base64,AA==' };

  expect(buildDocument('<img src="kithmail-part:1.2#0">', { partUris })).toContain(
    '<img src="data:image/png;base64,AA==">',
  );
});

test("disables the sender's dark rules", () => {
  const html = '<style>@media (prefers-color-scheme: dark){p{color:#fff}}</style><p>Hello</p>';

  expect(buildDocument(html, { darkBackground: '#000' })).toContain('@media (max-width:0){p{color:#fff}}');
});

test('darkens only mail without images', () => {
  expect(buildDocument('<p>Hello</p>', { darkBackground: '#000' })).toContain('invert(1)');
  expect(buildDocument('<img src="kithmail-remote:0">', { darkBackground: '#000' })).not.toContain(
    'invert(1)',
  );
});
