/** The rules of the passphrase forms. Each error message is a key of the i18n catalog. */
import { z } from 'zod';

const MIN_PASSPHRASE_LENGTH = 10;

// Keyboards encode an accented letter in different ways, and a pasted passphrase can end in white space.
const passphraseSchema = z.string().trim().normalize('NFKC');
const requiredPassphraseSchema = passphraseSchema.min(1, 'desktop:passphrase.validation.required');

const newPassphraseShape = {
  newPassphrase: passphraseSchema.min(MIN_PASSPHRASE_LENGTH, 'desktop:passphrase.validation.tooShort'),
  confirmation: passphraseSchema,
};

function createConfirmedSchema(shape) {
  return z.object(shape).refine(({ newPassphrase, confirmation }) => newPassphrase === confirmation, {
    path: ['confirmation'],
    error: 'desktop:passphrase.validation.mismatch',
  });
}

export const unlockSchema = z.object({ passphrase: requiredPassphraseSchema });
export const passphraseCreationSchema = createConfirmedSchema(newPassphraseShape);
export const passphraseChangeSchema = createConfirmedSchema({ ...unlockSchema.shape, ...newPassphraseShape });
