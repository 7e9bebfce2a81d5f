import { i18n } from './index';

const MAX_QUOTED_LENGTH = 60;

function describeEntry({ kind, number, text }) {
  const entry = i18n.t(`folders:entries.${kind}`, { number });
  if (typeof text !== 'string' || text.trim() === '') return entry;
  return i18n.t('folders:entries.quoted', { entry, text: text.slice(0, MAX_QUOTED_LENGTH) });
}

/** @param {import('../domain/ruleFile').RuleFileError} error */
export function describeRuleFileError({ message, entries, detail }) {
  const reason = i18n.t(message, { detail });
  return entries.length === 0 ? reason : `${entries.map(describeEntry).join(', ')}: ${reason}`;
}
