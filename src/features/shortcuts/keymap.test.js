import { createCommandMatcher, KEYMAP } from './keymap';
import { i18n } from '../../i18n';

test('the second key of a sequence does not run its own command', () => {
  const matchCommands = createCommandMatcher();

  expect(['g', 'c', 'c'].map((keyName) => matchCommands(keyName))).toEqual([
    [],
    ['goToCalendar'],
    ['create'],
  ]);
});

test('a sequence times out', () => {
  jest.useFakeTimers();
  const matchCommands = createCommandMatcher();
  matchCommands('g');
  jest.advanceTimersByTime(2000);

  expect(matchCommands('c')).toEqual(['create']);
});

test('a held key repeats a movement but not an action', () => {
  const matchCommands = createCommandMatcher();

  expect(matchCommands('ArrowDown', true)).toEqual(['nextConversation']);
  expect(matchCommands('e', true)).toEqual([]);
});

test('every command has a label', () => {
  const commands = Object.values(KEYMAP).flatMap(Object.keys);

  expect(commands.filter((command) => !/^[A-Z]/.test(i18n.t(`desktop:commands.${command}`)))).toEqual([]);
});
