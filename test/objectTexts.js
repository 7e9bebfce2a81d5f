export function buildVCard(lines, version = '3.0') {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
}

export function buildNamedVCard(name, lines = []) {
  return buildVCard([`UID:${name.split(' ')[0]}`, `FN:${name}`, `N:${name};;;;`, ...lines]);
}

export function buildTodo(lines, uid = 'todo-1') {
  const component = ['BEGIN:VTODO', `UID:${uid}`, 'DTSTAMP:20270101T000000Z', ...lines, 'END:VTODO'];
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Test//EN', ...component, 'END:VCALENDAR', ''].join(
    '\r\n',
  );
}
