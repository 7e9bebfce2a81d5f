import { findHostMismatch, findLinkText, groupSpansByLink, parseLinkUrl } from './links';

test.each([
  ['https://evil.example/login', 'https://bank.example/login'],
  ['https://evil.example', 'Sign in at bank.example.'],
  ['https://bank.example.evil.example', 'www.bank.example'],
  ['https://notbank.example', 'BANK.example'],
  ['https://bank.example@evil.example', 'bank.example'],
  ['https://evil.example\\@bank.example', 'bank.example'],
  ['https://evil.example', 'bank\u200b.example'],
  ['https://evil.example', '(bank．example)'],
])('reports a link to %s that shows %s', (href, text) => {
  expect(findHostMismatch(href, text)).toMatchObject({ shownHost: 'bank.example' });
});

test('names a look-alike target in ASCII', () => {
  expect(findHostMismatch('https://b\u0430nk.example', 'bank.example').targetHost).toBe(
    'xn--bnk-6cd.example',
  );
});

test.each([
  ['https://shop.example/sale', 'See the sale'],
  ['https://www.shop.example', 'Shop.example'],
  ['https://shop.example', 'https://www.shop.example/'],
  ['https://click.shop.example/1', 'shop.example/sale'],
  ['https://xn--bcher-kva.example', 'bücher.example'],
  ['https://drive.example/1', 'report.pdf'],
  ['https://shop.example', 'Version 2.10, e.g. for 9.99'],
  ['mailto:ada@studio.example', 'studio.example'],
])('accepts a link to %s that shows %s', (href, text) => {
  expect(findHostMismatch(href, text)).toBeNull();
});

test.each(['javascript:alert(1)', 'file:///etc/hosts', 'kithmail://settings', 'https://'])(
  'refuses to open %s',
  (href) => {
    expect(parseLinkUrl(href)).toBeNull();
  },
);

test('finds the text of the link that a web view reports', () => {
  const html =
    '<a href="https://A.example?x=1&amp;y=2"><b>bank</b>.example</a><a href="https://a.example/b">Other</a>';

  expect(findLinkText(html, 'https://a.example/?x=1&y=2')).toBe('bank.example');
});

test('finds the text by host when the web view encodes the URL differently', () => {
  expect(findLinkText('<a href="https://a.example/?a|b">bank.example</a>', 'https://a.example/?a%7Cb')).toBe(
    'bank.example',
  );
});

test('keeps differently styled parts of a link together', () => {
  const href = 'https://evil.example';
  const spans = [
    { text: 'bank', href },
    { text: '.example', href },
    { text: '!', href: null },
  ];

  expect(groupSpansByLink(spans).map((group) => group.spans.length)).toEqual([2, 1]);
});
