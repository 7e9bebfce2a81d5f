// `npm run dev`: starts the stack and then Expo, and stops both when either exits or on Ctrl-C.
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { spawnExpo } from './spawnExpo.js';
import { spawnStack } from './spawnStack.js';

const DEFAULT_PORT = '8081';
// dev/package.json lists no packages, so Expo would otherwise print a QR code for Expo Go.
const DEV_CLIENT_ARGUMENTS = ['--dev-client', '--scheme', 'exp+kithmail'];

function findNetworkHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  // Expo reads the same variable for the address that it gives to phones.
  return (
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address
  );
}

function formatInstructions({ appUrl, davUrl, logPath, logins, ports }, networkHost) {
  const phoneInstruction = networkHost
    ? `Open a development build on the same network and enter http://${networkHost}:${ports.app}`
    : 'Unavailable: this machine has no network address';
  return `
Kithmail is running. Ctrl-C stops everything.

  Browser      ${appUrl}
  Phone        ${phoneInstruction}
  New mail     npm run deliver
  Server log   ${path.relative(process.cwd(), logPath)}

Test logins, all with the password ${logins.password}

  IMAP/SMTP    ${logins.imap.join(', ')}
               Automatic setup, or localhost with IMAP ${ports.imapTls} (SSL) and SMTP ${ports.smtpStarttls} (STARTTLS)
  Vendor       ${logins.vendor.join(', ')} at http://${networkHost ?? 'localhost'}:${ports.api}
  Stand-in     ${logins.vendor[0]} at ${logins.standInUrl} (a vendor server that fails on request)
  Cal/CardDAV  ${logins.dav} at ${davUrl}
`;
}

async function runUntilStopped() {
  const port = process.env.KITHMAIL_PORT ?? DEFAULT_PORT;
  const networkHost = findNetworkHost();
  const stack = spawnStack([
    '--dev',
    `--port=${port}`,
    ...(networkHost ? [`--network-host=${networkHost}`] : []),
  ]);
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      isStopping = true;
      stack.stop();
    });
  }

  console.log('Starting the API and the local servers…');
  const description = await stack.ready;
  if (!description || isStopping) return stack.exited;
  console.log(formatInstructions(description, networkHost));

  const expo = spawnExpo(['start', ...DEV_CLIENT_ARGUMENTS, '--port', port, ...process.argv.slice(2)]);
  stack.exited.then(() => expo.kill());
  const [expoExitCode] = await once(expo, 'exit');
  const stackExitCode = await stack.stop();
  return stackExitCode || expoExitCode;
}

try {
  process.exitCode = await runUntilStopped();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
