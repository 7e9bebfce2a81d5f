const REPLY_PREFIXES = 're|aw|antw|sv|vs|odp|res|rif|r|ynt|отв|ответ|回复|回覆|答复|返信|회신';
const FORWARD_PREFIXES = 'fwd?|wg|tr|rv|enc|doorst|vb|vl|pd|i|ilt|пересл|转发|轉寄|転送|전달';
const LIST_TAG = '(?:\\[[^\\]]{1,40}\\]\\s*)?';
const PREFIX_END = '(?:\\[\\d+\\]|\\(\\d+\\))?\\s?[:：]\\s*';

const FORWARD_PATTERN = new RegExp(`^${LIST_TAG}\\[?(?:${FORWARD_PREFIXES})${PREFIX_END}`, 'i');
const PREFIXES_PATTERN = new RegExp(
  `^(${LIST_TAG})(?:(?:${REPLY_PREFIXES}|${FORWARD_PREFIXES})${PREFIX_END})+`,
  'i',
);

/** Returns true when the outermost prefix of `subject` marks a forward. */
export function isForwardSubject(subject) {
  return FORWARD_PATTERN.test(subject.trimStart());
}

/** Returns `subject` without its leading reply and forward prefixes. */
export function stripSubjectPrefixes(subject) {
  return subject.trim().replace(PREFIXES_PATTERN, '$1');
}
