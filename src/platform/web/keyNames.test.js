import { getKeyName } from './keyNames';

test.each([
  ['a letter under Caps Lock', { key: 'J' }, 'j'],
  ['a shifted letter', { key: 'E', shiftKey: true }, 'Shift+e'],
  ['a shifted symbol', { key: '?', shiftKey: true }, '?'],
  ['a symbol typed with AltGr', { key: '#', ctrlKey: true, altKey: true }, '#'],
  ['a letter of the Russian layout', { key: 'о', code: 'KeyJ' }, 'j'],
  ['a letter of the German layout', { key: 'z', code: 'KeyY' }, 'z'],
  ['Shift with the space bar', { key: ' ', shiftKey: true }, 'Shift+Space'],
  ['Control with Enter', { key: 'Enter', ctrlKey: true }, 'Mod+Enter'],
  ['Alt with an arrow', { key: 'ArrowLeft', altKey: true }, null],
  ['a modifier alone', { key: 'Shift', shiftKey: true }, null],
  ['a key during composition', { key: 'Escape', isComposing: true }, null],
  ['an autofill event', {}, null],
])('names %s', (_description, event, expectedName) => {
  expect(getKeyName(event, false)).toBe(expectedName);
});

test('with a Command key, Control is not the modifier', () => {
  expect(getKeyName({ key: 'a', metaKey: true }, true)).toBe('Mod+a');
  expect(getKeyName({ key: 'a', ctrlKey: true }, true)).toBeNull();
});
