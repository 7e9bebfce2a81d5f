/** Maps a Draft to the values of the Composer's form, and back. */
import { findSendProblem } from '../../domain/composing/drafts';
import { mergeRecipients, parseRecipients } from '../../domain/composing/recipients';
import { i18n } from '../../i18n';

/** Text that has not become a chip yet counts too, so that it is saved and validated. */
export function getFieldRecipients({ recipients, text }) {
  return mergeRecipients(recipients, parseRecipients(text));
}

export function convertDraftToValues({
  accountId,
  senderAddress,
  to,
  cc,
  bcc,
  subject,
  lines,
  attachments,
  history,
  answeredMessage,
}) {
  return {
    sender: { accountId, senderAddress },
    to: { recipients: to, text: '' },
    cc: { recipients: cc, text: '' },
    bcc: { recipients: bcc, text: '' },
    subject,
    lines,
    attachments,
    history,
    answeredMessage,
  };
}

export function convertValuesToFields({ sender, to, cc, bcc, ...fields }) {
  return {
    ...fields,
    ...sender,
    to: getFieldRecipients(to),
    cc: getFieldRecipients(cc),
    bcc: getFieldRecipients(bcc),
  };
}

/** The react-hook-form resolver. */
export function validateValues(values) {
  const problem = findSendProblem(convertValuesToFields(values));
  if (!problem) return { values, errors: {} };
  const { field, code, ...messageValues } = problem;
  const message = i18n.t(`composer:problems.${code}`, messageValues);
  return { values: {}, errors: { [field]: { type: code, message } } };
}
