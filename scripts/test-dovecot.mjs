// Runs the suites that speak IMAP against Dovecot, with its extensions and with the fallback paths.
import { spawnSync } from 'node:child_process';

const HIDDEN_CAPABILITY_LISTS = [
  '',
  'CONDSTORE QRESYNC MOVE',
  'CONDSTORE QRESYNC MOVE UIDPLUS ESEARCH LIST-STATUS NOTIFY SPECIAL-USE',
];

const SUITES = [
  ['run', 'test:server', '--', '-q', '-k', 'gateway', 'tests/contract/mail', 'tests/gateway'],
  ['run', 'test:integration'],
];

for (const hiddenCapabilities of HIDDEN_CAPABILITY_LISTS) {
  console.log(`Dovecot, hidden capabilities: ${hiddenCapabilities || 'none'}`);
  const env = { ...process.env, IMAP_SERVER: 'dovecot', IMAP_HIDDEN_CAPABILITIES: hiddenCapabilities };
  for (const npmArguments of SUITES) {
    const { status } = spawnSync('npm', npmArguments, { env, stdio: 'inherit' });
    if (status !== 0) process.exit(status ?? 1);
  }
}
