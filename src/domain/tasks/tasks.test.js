import moment from 'moment';

import { groupTasksByDueDate } from './dueGroups';
import { createTaskText, patchTask, setTaskDone } from './editTask';
import { parseTask } from './readTask';
import { buildTodo } from '../../../test/objectTexts';

test('a new task reads back as it was entered', () => {
  const text = createTaskText('1', {
    title: 'Call; then, write',
    notes: 'a\nb',
    dueDate: '2027-03-28',
    url: 'mid:a@b',
  });

  expect(parseTask(text)).toMatchObject({
    title: 'Call; then, write',
    notes: 'a\nb',
    due: '2027-03-28',
    url: 'mid:a@b',
    isDone: false,
  });
});

test('an edit of the title leaves the other properties intact', () => {
  const lines = [
    'DUE;TZID=Europe/Berlin:20270114T170000',
    'X-SORT;X-A=1:7',
    'BEGIN:VALARM',
    'TRIGGER:-PT5M',
    'END:VALARM',
  ];

  const text = patchTask(buildTodo(['SUMMARY:Old', ...lines]), { title: 'Old' }, { title: 'New' });

  expect(text.split('\r\n')).toEqual(expect.arrayContaining(['SUMMARY:New', ...lines]));
});

test('a new due date keeps the time of day across a DST change', () => {
  const text = buildTodo(['DUE;TZID=Europe/Berlin:20270301T170000']);
  const previousTime = moment(parseTask(text).due).format('HH:mm');

  const { due } = parseTask(patchTask(text, {}, { dueDate: '2027-04-01' }));

  expect(moment(due).format('YYYY-MM-DD HH:mm')).toBe(`2027-04-01 ${previousTime}`);
});

test('a due date before the start moves the start', () => {
  const text = patchTask(buildTodo(['DTSTART;VALUE=DATE:20270210']), {}, { dueDate: '2027-02-01' });

  expect(text).toContain('DTSTART;VALUE=DATE:20270201');
});

test.each(['STATUS:completed', 'STATUS:CANCELLED', 'COMPLETED:20270102T100000Z', 'PERCENT-COMPLETE:100'])(
  '%s counts as done',
  (line) => {
    expect(parseTask(buildTodo([line])).isDone).toBe(true);
  },
);

test('reopening removes every trace of the completion', () => {
  expect(setTaskDone(setTaskDone(buildTodo([]), true), false)).not.toContain('COMPLETE');
});

test.each(['COUNT=2', 'UNTIL=20270112'])(
  'a task that repeats with %s advances once and then completes',
  (limit) => {
    const advancedText = setTaskDone(
      buildTodo(['DUE;VALUE=DATE:20270104', `RRULE:FREQ=WEEKLY;${limit}`]),
      true,
    );

    expect(parseTask(advancedText)).toMatchObject({ due: '2027-01-11', isDone: false });
    expect(parseTask(setTaskDone(advancedText, true))).toMatchObject({ due: '2027-01-11', isDone: true });
  },
);

test('groups tasks by their due day on the device', () => {
  const lateToday = new Date(2027, 0, 14, 23, 30).toISOString();
  const tasks = [null, '2027-01-16', '2027-01-15', lateToday, '2027-01-13'].map((due) => ({ due }));

  expect(groupTasksByDueDate(tasks, '2027-01-14').map((group) => [group.name, group.tasks[0].due])).toEqual([
    ['overdue', '2027-01-13'],
    ['today', lateToday],
    ['tomorrow', '2027-01-15'],
    ['upcoming', '2027-01-16'],
    ['undated', null],
  ]);
});
