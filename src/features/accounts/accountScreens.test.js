import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { SAM } from '../../../test/factories';
import {
  FAKE_PASSWORD,
  UNTRUSTED_CERTIFICATE,
  UNTRUSTED_SMTP_CERTIFICATE,
} from '../../../test/fakes/FakeServer';
import { renderApp } from '../../../test/renderApp';
import { listAccounts } from '../../database/accounts';

let user;

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
const fillField = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function openWelcome({ discoveredSettings, ...serviceOverrides } = {}) {
  const context = await createTestRuntime({ hasAccount: false });
  context.server.discoveredSettings = discoveredSettings;
  Object.assign(context.services, serviceOverrides);
  user = renderApp(context);
  return context;
}

async function submitEmail(email = SAM.email) {
  await fillField('E-mail address', email);
  await pressButton('Continue');
}

async function startImapSetup(discoveredSettings) {
  const context = await openWelcome({ discoveredSettings });
  await pressButton('Add IMAP/SMTP account');
  await submitEmail();
  return context;
}

async function submitPassword(password = FAKE_PASSWORD) {
  await fillField('Password', password);
  await pressButton('Test & Save');
}

async function waitForAccount({ database }) {
  await screen.findByRole('tab', { name: 'Mail' });
  return (await database.read(listAccounts))[0];
}

describe('automatic setup', () => {
  test('shows progress, then the servers that it found', async () => {
    const { server } = await openWelcome();
    const unblockCalls = server.blockCalls('discoverSettings');
    await pressButton('Add IMAP/SMTP account');

    await submitEmail();
    expect(await screen.findByRole('button', { name: 'Finding your settings…' })).toBeBusy();
    unblockCalls();

    expect(await screen.findByText('mail.work.example · 993 · SSL/TLS')).toBeOnTheScreen();
  });

  test('saves a server that it did not find with its own security and user name', async () => {
    const context = await startImapSetup({ smtp: null });

    await fillField('Host (SMTP)', 'out.work.example');
    await fillField('User name (SMTP)', 'sam');
    await user.press(screen.getAllByRole('tab', { name: 'STARTTLS' })[1]);
    await submitPassword();

    expect(await waitForAccount(context)).toMatchObject({
      imap: { port: 993, security: 'ssl', username: SAM.email },
      smtp: { host: 'out.work.example', port: 587, security: 'starttls', username: 'sam' },
    });
  });

  test('keeps edited fields and updates the others when the address is corrected', async () => {
    await startImapSetup({ smtp: null });
    await fillField('Host (SMTP)', 'out.work.example');

    await submitEmail('sam.rivera@work.example');

    expect(await screen.findByLabelText('Host (SMTP)')).toHaveDisplayValue('out.work.example');
    expect(screen.getByLabelText('User name (SMTP)')).toHaveDisplayValue('sam.rivera@work.example');
  });

  test('explains OAuth instead of asking for a password', async () => {
    await startImapSetup({ provider: { name: 'Outlook.com', requirement: 'oauth' } });

    expect(await screen.findByText('Outlook.com isn’t supported yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/password/i)).toBeNull();
  });

  test('offers manual settings when the OAuth provider only relays the mail', async () => {
    await startImapSetup({ provider: { name: 'Microsoft 365', requirement: 'oauth' } });

    await pressButton('My mail is on another server');

    expect(await screen.findByLabelText('Host (IMAP)')).toHaveDisplayValue('');
  });

  test('offers manual settings when the lookup fails', async () => {
    const { server } = await openWelcome();
    server.failCalls('discoverSettings', 'rate_limited');
    await pressButton('Add IMAP/SMTP account');
    await submitEmail();

    await pressButton('Enter settings manually');

    expect(await screen.findByLabelText('Host (IMAP)')).toHaveDisplayValue('');
  });

  test('asks for an app password when the provider needs one', async () => {
    await startImapSetup({ provider: { name: 'Gmail', requirement: 'app_password' } });

    expect(await screen.findByText('Gmail needs an app password')).toBeOnTheScreen();
    expect(screen.getByLabelText('App password')).toBeOnTheScreen();
  });

  test('opens the page on which the provider creates app passwords', async () => {
    const { services } = await startImapSetup({ provider: { name: 'Gmail', requirement: 'app_password' } });

    await pressButton('Create an app password');

    expect(services.openedUrls).toEqual(['https://myaccount.google.com/apppasswords']);
  });

  test('asks for the Kithmail server first when the build has none', async () => {
    await openWelcome({ defaultServerUrl: '' });
    await pressButton('Add IMAP/SMTP account');

    await fillField('Server URL', 'own.example');
    await pressButton('Test & Save');

    expect(await screen.findByText(/goes through the Kithmail server at own\.example/)).toBeOnTheScreen();
  });
});

describe('Test & Save', () => {
  test('shows "Wrong password" and keeps the address', async () => {
    await startImapSetup();

    await submitPassword('wrong');

    expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(SAM.email);
  });

  test('pins the IMAP and the SMTP certificate separately', async () => {
    const context = await startImapSetup();
    Object.assign(context.server, { hasUntrustedCertificate: true, hasUntrustedSmtpCertificate: true });
    await submitPassword();

    for (const fingerprintPattern of [/^AB:AB/, /^CD:CD/]) {
      await screen.findByText(fingerprintPattern);
      await pressButton('Trust this certificate');
    }

    expect(await waitForAccount(context)).toMatchObject({
      imap: { certificateFingerprint: UNTRUSTED_CERTIFICATE.fingerprint },
      smtp: { certificateFingerprint: UNTRUSTED_SMTP_CERTIFICATE.fingerprint },
    });
  });

  test('sends no password to a vendor server without HTTPS', async () => {
    const { server } = await openWelcome();
    await pressButton('Add vendor server account');
    await fillField('E-mail address', SAM.email);
    await fillField('Server URL', 'http://vendor.example');

    await submitPassword();

    expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
    expect(server.calls).toEqual([]);
  });

  test('shows the message of a vendor server that refuses the request', async () => {
    const { server } = await openWelcome();
    server.failCalls('createSession', 'operation_refused', 'This account is suspended.');
    await pressButton('Add vendor server account');
    await fillField('E-mail address', SAM.email);

    await submitPassword();

    expect(await screen.findByText('This account is suspended.')).toBeOnTheScreen();
  });
});

test('asks before it discards a started form', async () => {
  await startImapSetup();
  await screen.findByLabelText('Password');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('refuses a duplicate before it asks for the password', async () => {
  user = renderApp(await createTestRuntime());
  await user.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton('Add account');
  await user.press(await screen.findByRole('menuitem', { name: 'Add IMAP/SMTP account' }));

  await submitEmail(' SAM@work.example');

  expect(await screen.findByText('Account already added')).toBeOnTheScreen();
});

test('syncs again after the user trusts a certificate that changed', async () => {
  const context = await createTestRuntime();
  context.mailStore.addMessage();
  context.server.hasUntrustedCertificate = true;
  user = renderApp(context);

  await pressButton('Review');
  await pressButton('Trust this certificate');

  expect(await screen.findByRole('button', { name: /^Ada Byrne/ })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Certificate invalid')).toBeNull());
});
