import { fitImage, foldBlocks, joinSpanTexts } from './blockLayout';
import { buildBody } from '../../../test/factories';

function foldText(text, maxLineCount) {
  const { visibleBlocks } = foldBlocks(buildBody(text).blocks, maxLineCount);
  return joinSpanTexts(visibleBlocks[0].spans);
}

test('does not fold text that is only a few lines too long', () => {
  expect(foldBlocks(buildBody('line\n'.repeat(6)).blocks, 2).isFolded).toBe(false);
});

test('folds after a whole line', () => {
  expect(foldText('line\n'.repeat(50), 2)).toBe('line\nline…');
});

test('folds a long paragraph after a whole word', () => {
  expect(foldText('lighthouse '.repeat(100), 1)).toBe('lighthouse lighthouse lighthouse…');
});

test('counts a wide preformatted line as one line', () => {
  const [block] = buildBody(`${'x'.repeat(120)}\n`.repeat(15)).blocks;
  expect(foldBlocks([{ ...block, kind: 'preformatted' }], 20).isFolded).toBe(false);
});

test('does not split a surrogate pair', () => {
  expect(foldText(`a${'😀'.repeat(500)}`, 1)).toBe(`a${'😀'.repeat(19)}…`);
});

test.each([
  ['keeps a small declared size', { width: 40, height: 20 }, { width: 800, height: 400 }, 40],
  ['keeps a small natural size', { width: null, height: null }, { width: 1, height: 1 }, 1],
  ['derives the width from a declared height', { width: null, height: 30 }, { width: 800, height: 400 }, 60],
  ['limits a wide image', { width: 4000, height: 3000 }, null, 288],
  ['limits a tall image', { width: 1000, height: 4000 }, null, 90],
])('%s', (_name, declaredSize, naturalSize, expectedWidth) => {
  expect(fitImage(declaredSize, naturalSize, 288).width).toBe(expectedWidth);
});
