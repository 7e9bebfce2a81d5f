/**
 * The component tree of iCalendar text. A component keeps its content lines as text, and ical.js parses a
 * line when it is read. An edit therefore cannot alter another property, and an invalid line affects only itself.
 */
import ICAL from 'ical.js';

/**
 * @typedef {object} Component
 * @property {string} name Upper case.
 * @property {string[]} lines Unfolded content lines.
 * @property {Component[]} children
 * @property {boolean} [isTruncated] True when the END line is missing.
 */

const BOUNDARY_PATTERN = /^(BEGIN|END):\s*([\w-]+)\s*$/i;
const CALENDAR_CHILD_NAMES = ['VEVENT', 'VTODO', 'VJOURNAL', 'VFREEBUSY', 'VTIMEZONE'];
const STANDARD_NAMES = [...CALENDAR_CHILD_NAMES, 'VALARM'];
const MAX_DEPTH = 8;

/** `code` is a key of the `errors` catalog. */
export class CalendarError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'CalendarError';
    this.code = code;
  }
}

/** @returns {Component} */
export function createComponent(name, lines = [], children = []) {
  return { name, lines, children };
}

export function createCalendar(children) {
  return createComponent('VCALENDAR', ['VERSION:2.0', 'PRODID:-//Kithmail//Kithmail//EN'], children);
}

export function cloneComponent({ name, lines, children }) {
  return createComponent(name, [...lines], children.map(cloneComponent));
}

export function getChildren(component, name) {
  return component.children.filter((child) => child.name === name);
}

function unfoldLines(text) {
  return text
    .replace(/\uFEFF(?=BEGIN:)/gi, '')
    .trimStart()
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .filter((line) => line.trim() !== '');
}

/** Returns every VCALENDAR of `text`. Components outside one get a VCALENDAR of their own. */
export function parseCalendars(text) {
  const calendars = [];
  let openComponents = [];

  function openCalendar(calendar) {
    calendars.push(calendar);
    openComponents = [calendar];
  }

  function openComponent(name) {
    if (CALENDAR_CHILD_NAMES.includes(name)) {
      if (openComponents.length === 0) openCalendar(createCalendar([]));
      // These never nest, so a missing END line does not swallow the components after it.
      openComponents.length = 1;
    }
    if (openComponents.length === 0 || openComponents.length > MAX_DEPTH) return;
    const component = { ...createComponent(name), isTruncated: true };
    openComponents.at(-1).children.push(component);
    openComponents.push(component);
  }

  function closeComponent(name) {
    const namedIndex = openComponents.findLastIndex((component) => component.name === name);
    if (namedIndex === -1 && (openComponents.length < 2 || STANDARD_NAMES.includes(name))) return;
    // A misspelled END line closes the innermost component.
    const index = namedIndex === -1 ? openComponents.length - 1 : namedIndex;
    openComponents[index].isTruncated = false;
    openComponents.length = index;
  }

  for (const line of unfoldLines(text)) {
    const [, keyword, name] = BOUNDARY_PATTERN.exec(line)?.map((part) => part.toUpperCase()) ?? [];
    if (!keyword) openComponents.at(-1)?.lines.push(line);
    else if (keyword === 'END') closeComponent(name);
    else if (name === 'VCALENDAR') openCalendar(createComponent(name));
    else openComponent(name);
  }
  if (calendars.length === 0)
    throw new CalendarError('calendar_missing', 'The text has no BEGIN:VCALENDAR line.');
  return calendars;
}

/** Returns the VCALENDAR of a stored object. */
export function parseCalendar(text) {
  return parseCalendars(text)[0];
}

export function formatComponent({ name, lines, children }) {
  const foldedLines = lines.map((line) => `${ICAL.helpers.foldline(line)}\r\n`);
  return `BEGIN:${name}\r\n${foldedLines.join('')}${children.map(formatComponent).join('')}END:${name}\r\n`;
}
