import {
  adjustPort,
  buildServerFieldValues,
  createImapSignInSchema,
  createServerUrlSchema,
  emailSchema,
  passwordSchema,
} from './accountForms';
import { buildAccount } from '../../test/factories';

const FINGERPRINT = 'ab'.repeat(32);

const getErrorKey = (result) => result.error?.issues[0].message;

function parseSignIn({ imap, password = 'secret', state = 'active' }) {
  const account = buildAccount({ state });
  account.imap.certificateFingerprint = FINGERPRINT;
  const values = buildServerFieldValues(account.email, account);
  return createImapSignInSchema(account).safeParse({
    ...values,
    imap: { ...values.imap, ...imap },
    password,
  });
}

describe('address', () => {
  test.each([' Sam@Work.Example ', 'sam @work. example', 'Sam Rivera <sam@work.example>'])(
    'normalizes "%s"',
    (text) => {
      expect(emailSchema.parse(text)).toBe('sam@work.example');
    },
  );

  test.each(['', 'sam', 'sam@', 'Sam sam@work.example', 'a@work.example, b@work.example'])(
    'refuses "%s"',
    (text) => {
      expect(getErrorKey(emailSchema.safeParse(text))).toBe('accounts:validation.email');
    },
  );

  test('refuses oversized text', () => {
    expect(getErrorKey(emailSchema.safeParse('('.repeat(100_000)))).toBe('accounts:validation.tooLong');
  });
});

test('keeps the spaces of a password', () => {
  expect(passwordSchema.parse(' pässword ')).toBe(' pässword ');
});

describe('server URL', () => {
  const schema = createServerUrlSchema({});

  test.each([
    [' Mail.Example.org ', 'https://mail.example.org'],
    ['mail.example.org:8443', 'https://mail.example.org:8443'],
    ['HTTPS://example.org/kithmail/', 'https://example.org/kithmail'],
  ])('normalizes "%s"', (text, expectedUrl) => {
    expect(schema.parse(text)).toBe(expectedUrl);
  });

  test.each(['', 'ftp://example.org', 'not a server', 'sam@work.example'])('refuses "%s"', (text) => {
    expect(getErrorKey(schema.safeParse(text))).toBe('accounts:validation.serverUrl');
  });

  test('requires HTTPS by default', () => {
    expect(getErrorKey(schema.safeParse('http://localhost:8082'))).toBe('accounts:validation.https');
  });

  test('accepts HTTP when the services allow it', () => {
    expect(createServerUrlSchema({ allowsHttpServers: true }).parse('http://localhost:8082')).toBe(
      'http://localhost:8082',
    );
  });
});

describe('server settings', () => {
  test('normalizes the host and the port', () => {
    const { data } = parseSignIn({ imap: { host: ' IMAP.Work.example. ', port: ' 993' } });

    expect(data.imap).toMatchObject({ host: 'imap.work.example', port: 993 });
  });

  test.each(['', '0', '65536', '9.5', '1e3'])('refuses the port "%s"', (port) => {
    expect(getErrorKey(parseSignIn({ imap: { port } }))).toBe('accounts:validation.port');
  });

  test.each(['', 'imaps://work.example', 'work.example:993'])('refuses the host "%s"', (host) => {
    expect(getErrorKey(parseSignIn({ imap: { host } }))).toBe('accounts:validation.host');
  });

  test('keeps a trusted certificate for the same host', () => {
    expect(parseSignIn({ imap: { port: '143' } }).data.imap.certificateFingerprint).toBe(FINGERPRINT);
  });

  test('drops a trusted certificate when the host changes', () => {
    expect(parseSignIn({ imap: { host: 'other.example' } }).data.imap.certificateFingerprint).toBeNull();
  });

  test('needs no password for a new port', () => {
    expect(parseSignIn({ imap: { port: '143' }, password: '' }).success).toBe(true);
  });

  test('needs the password for a new host', () => {
    expect(getErrorKey(parseSignIn({ imap: { host: 'other.example' }, password: '' }))).toBe(
      'accounts:validation.password',
    );
  });

  test('needs the password of a signed-out account', () => {
    expect(getErrorKey(parseSignIn({ state: 'needsLogin', password: '' }))).toBe(
      'accounts:validation.password',
    );
  });

  test('a standard port follows the security', () => {
    expect(adjustPort('smtp', '465', 'starttls')).toBe('587');
  });

  test('a custom port stays when the security changes', () => {
    expect(adjustPort('smtp', '2525', 'starttls')).toBe('2525');
  });
});
