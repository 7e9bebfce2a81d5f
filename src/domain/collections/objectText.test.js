import { hasSameContent } from './objectText';
import { buildTodo } from '../../../test/objectTexts';

const buildTask = (lines, trigger) =>
  buildTodo([...lines, 'BEGIN:VALARM', `TRIGGER:${trigger}`, 'END:VALARM']);
const TEXT = buildTask(['SUMMARY:Pack', 'RRULE:INTERVAL=2;FREQ=WEEKLY'], '-PT60M');

test('a reserialized object has the same content', () => {
  expect(
    hasSameContent(
      TEXT,
      buildTask(['RRULE:FREQ=WEEKLY;INTERVAL=2', 'SEQUENCE:1', 'SUMMARY:Pa', ' ck'], '-PT1H'),
    ),
  ).toBe(true);
});

test.each([
  ['Pack', 'pack'],
  ['INTERVAL=2', 'INTERVAL=3'],
  ['60M', '30M'],
])('replacing %s with %s changes the content', (text, replacement) => {
  expect(hasSameContent(TEXT, TEXT.replace(text, replacement))).toBe(false);
});
