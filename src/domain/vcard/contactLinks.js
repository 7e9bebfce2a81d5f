/** Leaves out "*" and "#", with which a card could carry a service code, and the trunk prefix in "+49 (0)30". */
export function createPhoneUrl(phone) {
  const number = phone
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/\s*(;ext=|ext\.?|x)\s*(?=\d)/i, ',')
    .replace(/;[a-z].*|[^\d+,;]/gi, '');
  return `tel:${number}`;
}

export function createWebsiteUrl(text) {
  return /^[a-z][a-z+-]*:/i.test(text) ? text : `https://${text}`;
}
