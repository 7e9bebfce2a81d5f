import { buildSourceFormValues, sourceSchema } from './sourceForm';

const parseForm = (values) =>
  sourceSchema.safeParse({ ...buildSourceFormValues(), username: 'sam', password: 'secret', ...values });

test.each([
  [' dav. example.org ', 'dav.example.org'],
  ['sam@example.org', 'example.org'],
  ['HTTPS://dav.example.org:8443/sam@example.org/', 'https://dav.example.org:8443/sam@example.org/'],
])('reads the address %j as %s', (url, expectedUrl) => {
  expect(parseForm({ url }).data.url).toBe(expectedUrl);
});

test.each([
  ['http://dav.example.org', 'accounts:validation.https'],
  ['https://sam:secret@dav.example.org', 'sources:form.invalidUrl'],
  ['', 'sources:form.invalidUrl'],
])('refuses the address %j', (url, expectedMessage) => {
  expect(parseForm({ url }).error.issues[0].message).toBe(expectedMessage);
});

test('a trusted certificate does not apply to another host', () => {
  const trustedCertificate = { url: 'dav.example.org', fingerprint: 'ab' };

  expect(
    parseForm({ url: 'https://dav.example.org/sam', trustedCertificate }).data.certificateFingerprint,
  ).toBe('ab');
  expect(parseForm({ url: 'other.example.org', trustedCertificate }).data.certificateFingerprint).toBeNull();
});
