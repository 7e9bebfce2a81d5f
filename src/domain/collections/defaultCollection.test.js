import { chooseDefaultCollection } from './defaultCollection';

const COLLECTIONS = [{ id: 1, isReadOnly: true }, { id: 2, isHidden: true }, { id: 3 }, { id: 4 }];

test.each([
  ['the first preferred collection that exists', 'task', [9, 4, 3], 4],
  ['a writable collection instead of a read-only one', 'contact', [1], 2],
  ['a shown calendar instead of a hidden one', 'event', [2], 3],
  ['a hidden calendar for a task', 'task', [2], 2],
])('chooses %s', (_description, kind, preferredIds, expectedId) => {
  expect(chooseDefaultCollection(COLLECTIONS, kind, preferredIds).id).toBe(expectedId);
});

test('chooses a hidden calendar when no other is writable', () => {
  expect(chooseDefaultCollection(COLLECTIONS.slice(0, 2), 'event', []).id).toBe(2);
});
