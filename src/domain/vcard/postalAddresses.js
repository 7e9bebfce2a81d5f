/** The value of ADR (RFC 6350, section 6.3.1). */
import { escapeText, splitComponents, unescapeText } from './properties';

export const EMPTY_ADDRESS_PARTS = { street: '', city: '', region: '', postalCode: '', country: '' };

// The post office box, the extended address and the street address, which the editor shows as one field.
const STREET_COMPONENT_COUNT = 3;

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

/** Returns the address as the lines of `value`, and as the editor's `parts`. */
export function readPostalAddress(escapedValue) {
  const components = splitComponents(escapedValue).map(unescapeText);
  const street = joinParts(components.slice(0, STREET_COMPONENT_COUNT), '\n');
  const [city = '', region = '', postalCode = '', country = ''] = components.slice(STREET_COMPONENT_COUNT);
  const cityLine = joinParts(region ? [city, region, postalCode] : [postalCode, city], ' ');
  return {
    value: joinParts([street, cityLine, country], '\n'),
    parts: { street: street.replaceAll('\n', ', '), city, region, postalCode, country },
  };
}

/** Returns the escaped value for `parts`. An unchanged street keeps its components of `previousValue`. */
export function formatPostalAddress({ street, city, region, postalCode, country }, previousValue) {
  const [postOfficeBox, extension, streetAddress] =
    street === readPostalAddress(previousValue).parts.street
      ? splitComponents(previousValue)
      : ['', '', escapeText(street)];
  return [
    postOfficeBox,
    extension,
    streetAddress,
    ...[city, region, postalCode, country].map(escapeText),
  ].join(';');
}
