import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import {
  createQueryClient,
  MIN_BULK_REFETCH_INTERVAL_MS,
  refetchFocusedQueries,
  subscribeQueriesToDatabase,
  UNFOCUSED_REFETCH_DELAY_MS,
  useDatabaseQuery,
} from './queries';
import { RuntimeContext } from './RuntimeContext';
import { openNodeDatabaseDriver } from '../../../test/fakes/nodeDatabaseDriver';
import { openDatabase } from '../../database/openDatabase';

const CREATE_TABLES = 'CREATE TABLE notes (text TEXT); CREATE TABLE labels (text TEXT)';
const SHORT_DELAY_MS = MIN_BULK_REFETCH_INTERVAL_MS / 5;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceClock = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders a query of the table `notes` on a screen whose focus `isFocused()` reports. */
async function renderNotesQuery(isFocused) {
  const database = await openDatabase(openNodeDatabaseDriver(), [CREATE_TABLES]);
  const queryClient = createQueryClient();
  subscribeQueriesToDatabase(queryClient, database);
  const readNotes = jest.fn((connection) => connection.getColumn('SELECT text FROM notes'));
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <RuntimeContext value={{ database }}>
        <NavigationContext value={{ isFocused }}>{children}</NavigationContext>
      </RuntimeContext>
    </QueryClientProvider>
  );
  const { result } = renderHook(() => useDatabaseQuery(['notes'], readNotes).data, { wrapper });
  await advanceClock(SHORT_DELAY_MS);
  readNotes.mockClear();

  async function insertRow(table, options) {
    await database.write((connection) => connection.run(`INSERT INTO ${table} VALUES ('new')`), options);
    await advanceClock(SHORT_DELAY_MS);
  }
  return { result, queryClient, readNotes, insertRow };
}

test("a commit updates the focused screen's query with one read", async () => {
  const { result, readNotes, insertRow } = await renderNotesQuery(() => true);

  await insertRow('notes');

  expect(result.current).toEqual(['new']);
  expect(readNotes).toHaveBeenCalledTimes(1);
});

test('a commit to another table does not run a query', async () => {
  const { readNotes, insertRow } = await renderNotesQuery(() => true);

  await insertRow('labels');
  await advanceClock(UNFOCUSED_REFETCH_DELAY_MS);

  expect(readNotes).not.toHaveBeenCalled();
});

test("a series of commits runs an unfocused screen's query once, after the last one", async () => {
  const { result, readNotes, insertRow } = await renderNotesQuery(() => false);

  for (let index = 0; index < 3; index += 1) await insertRow('notes');
  await advanceClock(UNFOCUSED_REFETCH_DELAY_MS);

  expect(result.current).toHaveLength(3);
  expect(readNotes).toHaveBeenCalledTimes(1);
});

test('bulk commits within one interval share a read after the first', async () => {
  const { result, readNotes, insertRow } = await renderNotesQuery(() => true);

  for (let index = 0; index < 4; index += 1) await insertRow('notes', { isBulk: true });
  await advanceClock(MIN_BULK_REFETCH_INTERVAL_MS);

  expect(result.current).toHaveLength(4);
  expect(readNotes).toHaveBeenCalledTimes(2);
});

test('a screen that regains the focus does not wait for the commits to pause', async () => {
  const isFocused = jest.fn(() => false);
  const { result, queryClient, insertRow } = await renderNotesQuery(isFocused);
  await insertRow('notes');

  isFocused.mockReturnValue(true);
  await refetchFocusedQueries(queryClient);
  await advanceClock(0);

  expect(result.current).toEqual(['new']);
});
