/** Reads and patches the properties of a Component. The setters change the component in place. */
import ICAL from 'ical.js';

/**
 * @typedef {object} Property
 * @property {string} value As written, with its escapes.
 * @property {Record<string, string>} [parameters] By lower-case name, without VALUE.
 * @property {string} [type] The lower-case VALUE parameter.
 */

// Without value types, ical.js returns each value as written instead of rejecting a mistyped one.
const UNTYPED_DESIGN = { ...ICAL.design.icalendar, property: {}, value: {} };
const TEXT_CODEC = ICAL.design.icalendar.value.text;
// Exchange omits the quotes around a TZID that contains a colon, or closes them after the value.
const MISQUOTED_ZONE_PATTERN = /^([\w-]+;TZID=)"?([^"=]+):(\d{8}T[\dTZ,]+)"?$/i;

function hasName(line, name) {
  const delimiter = line[name.length];
  return (delimiter === ':' || delimiter === ';') && line.slice(0, name.length).toUpperCase() === name;
}

function parseLine(line) {
  try {
    const [, parameters, type, value] = ICAL.parse.property(
      line.replace(MISQUOTED_ZONE_PATTERN, '$1"$2":$3'),
      UNTYPED_DESIGN,
    );
    return { parameters, type, value };
  } catch (error) {
    if (error instanceof ICAL.parse.ParserError) return null;
    throw error;
  }
}

function formatLine(name, { value, parameters = {}, type = ICAL.design.defaultType }) {
  return ICAL.stringify.property([name.toLowerCase(), parameters, type, value], UNTYPED_DESIGN, true);
}

/**
 * @param {string} name Upper case.
 * @returns {Property[]}
 */
export function getProperties(component, name) {
  return component.lines
    .filter((line) => hasName(line, name))
    .map(parseLine)
    .filter(Boolean);
}

export function getProperty(component, name) {
  return getProperties(component, name)[0] ?? null;
}

/** Returns the unescaped text, or '' when the property is missing. */
export function getText(component, name) {
  return TEXT_CODEC.fromICAL(getProperty(component, name)?.value ?? '');
}

/** Returns an enumerated value, such as that of STATUS, in upper case. */
export function getKeyword(component, name) {
  return getText(component, name).trim().toUpperCase();
}

export function getUid(component) {
  return getText(component, 'UID').trim();
}

export function getSequence(component) {
  return Number.parseInt(getText(component, 'SEQUENCE'), 10) || 0;
}

/** Replaces all properties called `name`, at the index of the first. An empty list removes them. */
export function setProperties(component, name, properties) {
  const firstIndex = component.lines.findIndex((line) => hasName(line, name));
  const otherLines = component.lines.filter((line) => !hasName(line, name));
  const index = firstIndex === -1 ? otherLines.length : firstIndex;
  const newLines = properties.map((property) => formatLine(name, property));
  component.lines = [...otherLines.slice(0, index), ...newLines, ...otherLines.slice(index)];
}

export function addProperty(component, name, property) {
  component.lines.push(formatLine(name, property));
}

export function removeProperties(component, names) {
  names.forEach((name) => setProperties(component, name, []));
}

/** Keeps the property's parameters. An empty `text` removes it, and an unchanged one leaves its line as it is. */
export function setText(component, name, text) {
  if (text === getText(component, name)) return;
  // ALTREP holds another form of the old text.
  const { altrep, ...parameters } = getProperty(component, name)?.parameters ?? {};
  const value = TEXT_CODEC.toICAL(text.replace(/\r\n?/g, '\n'));
  setProperties(component, name, text === '' ? [] : [{ parameters, value }]);
}
