import { randomUUID } from 'node:crypto';

import { ADA } from './factories';
import { createDraft } from '../src/domain/composing/drafts';
import { convertTextToLines } from '../src/domain/composing/lines';

/** Returns a draft from `account` to Ada. */
export function buildDraft(account, { text = 'See you at noon.', ...fields } = {}) {
  return createDraft({
    id: randomUUID(),
    accountId: account.id,
    senderAddress: account.email,
    to: [ADA],
    subject: 'Lunch',
    lines: convertTextToLines(text),
    ...fields,
  });
}
