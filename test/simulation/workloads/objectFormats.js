import { createEventText, editEvent } from '../../../src/domain/calendar/eventEdits';
import { createEventValues } from '../../../src/domain/calendar/eventValues';
import { createTaskText, patchTask } from '../../../src/domain/tasks/editTask';
import { parseTask } from '../../../src/domain/tasks/readTask';
import { buildNamedVCard } from '../../objectTexts';

/** Creates and edits the text of each kind of object, with the editors' functions for events and tasks. */
export const OBJECT_FORMATS = {
  contact: {
    extension: 'vcf',
    createText: (uid, notes) => buildNamedVCard(uid, [`NOTE:${notes}`]),
    replaceNotes: (text, notes) => text.replace(/NOTE:\S+/, `NOTE:${notes}`),
  },
  event: {
    extension: 'ics',
    createText: (uid, notes) =>
      createEventText(createEventValues({ start: Date.now(), title: uid, notes }), { uid, now: Date.now() }),
    replaceNotes: (text, notes) =>
      editEvent(text, { scope: 'series', changes: { notes }, now: Date.now() }).text,
  },
  task: {
    extension: 'ics',
    createText: (uid, notes) => createTaskText(uid, { title: uid, notes }),
    replaceNotes: (text, notes) => patchTask(text, parseTask(text), { ...parseTask(text), notes }),
  },
};
