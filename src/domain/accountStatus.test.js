import { findMostUrgentEntry, getAccountStatus } from './accountStatus';

const ACTIVE_ACCOUNT = { state: 'active', hasSynced: true };
const FAILED_BACKFILL = {
  error: { code: 'server_unreachable' },
  progress: { storedCount: 1, totalCount: 2 },
};

test.each([
  ['signedOut', { state: 'needsLogin' }, FAILED_BACKFILL, false],
  ['signedOut', ACTIVE_ACCOUNT, { ...FAILED_BACKFILL, isLoginRefused: true }, true],
  ['offline', ACTIVE_ACCOUNT, FAILED_BACKFILL, false],
  ['failed', ACTIVE_ACCOUNT, FAILED_BACKFILL, true],
  ['certificateInvalid', ACTIVE_ACCOUNT, { error: { code: 'certificate_invalid' } }, true],
  ['backfilling', ACTIVE_ACCOUNT, { ...FAILED_BACKFILL, error: null }, true],
  ['refreshing', { ...ACTIVE_ACCOUNT, hasSynced: false }, undefined, true],
  ['upToDate', ACTIVE_ACCOUNT, undefined, true],
])('reports %s ahead of less urgent conditions', (expectedStatus, account, syncStatus, isOnline) => {
  expect(getAccountStatus(account, syncStatus, isOnline)).toBe(expectedStatus);
});

test('the banner shows the most urgent of several accounts', () => {
  const entries = ['backfilling', 'failed', 'signedOut'].map((status) => ({ status }));

  expect(findMostUrgentEntry(entries)).toEqual({ status: 'signedOut' });
});

test('a routine refresh has no banner', () => {
  expect(findMostUrgentEntry([{ status: 'refreshing' }, { status: 'upToDate' }])).toBeUndefined();
});
