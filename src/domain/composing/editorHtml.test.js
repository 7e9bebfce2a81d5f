import { convertBlocksToLines, convertLinesToBlocks } from './blocks';
import { formatEditorHtml, formatMailHtml } from './formatHtml';
import { convertLinesToText, convertTextToLines, hasFormatting } from './lines';
import { parseEditorHtml } from './parseEditorHtml';

const FORMATTED_HTML =
  '<html><p>A <b><i>bold</i></b> <a href="https://example.org/?a=1&amp;b=2">link</a></p><br><p>Next</p>' +
  '<ul><li>Flour</li><li>Salt</li></ul><ol><li>Mix</li></ol><blockquote><p>Quoted</p></blockquote></html>';

test('writes the editor markup that it read', () => {
  expect(formatEditorHtml(parseEditorHtml(FORMATTED_HTML))).toBe(FORMATTED_HTML);
});

test('keeps formatting through the blocks of a message', () => {
  const lines = parseEditorHtml(FORMATTED_HTML);

  expect(convertBlocksToLines(convertLinesToBlocks(lines))).toEqual(lines);
});

test('ignores the line breaks that the native editors put between elements', () => {
  const lines = parseEditorHtml('<html>\n<p>One</p>\n<br>\n<ul>\n<li>Two</li>\n</ul>\n</html>');

  expect(convertLinesToText(lines)).toBe('One\n\nTwo');
});

test('carries typed markup into the editor as plain text', () => {
  const text = '<b>not bold</b> & "so on"\n\nBye';

  const lines = parseEditorHtml(formatEditorHtml(convertTextToLines(text)));

  expect([convertLinesToText(lines), hasFormatting(lines)]).toEqual([text, false]);
});

test('keeps indentation and blank lines in mail', () => {
  expect(formatMailHtml(convertTextToLines('  a\n'))).toBe(
    '<div dir="auto">\u00a0 a</div><div dir="auto"><br></div>',
  );
});

test.each([
  ['<a href="www.example.org">Menu</a>', 'https://www.example.org'],
  ['<a href="javascript:void(0)">Menu</a>', null],
  ['<img src="https://example.org/a.png"/>', 'https://example.org/a.png'],
])('reads the link of %s', (html, expectedHref) => {
  expect(parseEditorHtml(`<html><p>${html}</p></html>`)).toMatchObject([{ spans: [{ href: expectedHref }] }]);
});
