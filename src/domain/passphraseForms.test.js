import { passphraseCreationSchema, unlockSchema } from './passphraseForms';

test('a decomposed letter and a trailing space give the same passphrase as clean input', () => {
  expect(unlockSchema.parse({ passphrase: 'gru\u0308ne Wiese ' })).toEqual({ passphrase: 'grüne Wiese' });
});

test.each([
  ['short', 'short', 'tooShort'],
  ['lantern orchard', 'lantern orchid', 'mismatch'],
])('refuses "%s" with the confirmation "%s"', (newPassphrase, confirmation, problem) => {
  const { error } = passphraseCreationSchema.safeParse({ newPassphrase, confirmation });

  expect(error.issues).toMatchObject([{ message: `desktop:passphrase.validation.${problem}` }]);
});
