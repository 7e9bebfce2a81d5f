import { getProperties, getProperty, setProperties } from '../icalendar/properties';

/** @typedef {{name: string, email: string, status: string}} Participant `status` is the PARTSTAT. */

export const ANSWERS = ['ACCEPTED', 'TENTATIVE', 'DECLINED'];

/** @returns {Participant} */
export function parseParticipant({ value, parameters }) {
  const address = value.trim();
  // RFC 7986 section 6.2: iCloud identifies a user by a path, and has the address in the EMAIL parameter.
  const email = /^mailto:/i.test(address) ? address.slice('mailto:'.length) : (parameters.email ?? address);
  const status = parameters.partstat?.toUpperCase();
  return {
    name: parameters.cn ?? '',
    email: email.trim().toLowerCase(),
    status: ANSWERS.includes(status) ? status : 'NEEDS-ACTION',
  };
}

export function getOrganizer(component) {
  const property = getProperty(component, 'ORGANIZER');
  return property && parseParticipant(property);
}

export function getAttendees(component) {
  return getProperties(component, 'ATTENDEE').map(parseParticipant);
}

/** Sets the PARTSTAT of `email`. An address that was invited through a list or a forward is added. */
export function setAttendeeStatus(component, email, status) {
  const attendees = getProperties(component, 'ATTENDEE');
  let attendee = attendees.find((property) => parseParticipant(property).email === email);
  if (!attendee) {
    attendee = { value: `mailto:${email}`, parameters: {} };
    attendees.push(attendee);
  }
  attendee.parameters.partstat = status;
  delete attendee.parameters.rsvp;
  setProperties(component, 'ATTENDEE', attendees);
}
