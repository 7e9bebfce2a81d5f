// The first match applies. A contact group (RFC 6350, section 6.1.4) is a vCard but not a person.
const KIND_PATTERNS = [
  ['unsupported', /^(X-ADDRESSBOOKSERVER-)?KIND:group\s*$/im],
  ['contact', /^\uFEFF?BEGIN:VCARD\s*$/im],
  ['event', /^BEGIN:VEVENT\s*$/im],
  ['task', /^BEGIN:VTODO\s*$/im],
  ['unsupported', /^\uFEFF?BEGIN:VCALENDAR\s*$/im],
];

/** Returns the kind of an iCalendar or vCard object without parsing it. */
export function detectObjectKind(text) {
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'malformed';
}
