import { parseArgs } from 'node:util';

import moment from 'moment';

import { inspectFiles } from './files';
import { compareOccurrences, expandSeries } from '../../src/domain/calendar/occurrences';
import { getWallDay } from '../../src/domain/calendar/periods';
import { readSeries } from '../../src/domain/calendar/series';
import { decodeObjectFile } from '../../src/domain/collections/objectFormats';
import { parseCalendar } from '../../src/domain/icalendar/components';
import { splitCalendarFile } from '../../src/domain/icalendar/objects';
import { formatIsoDate } from '../../src/domain/icalendar/wallTime';
import { parseTask } from '../../src/domain/tasks/readTask';

const USAGE = 'usage: inspect calendar --from YYYY-MM-DD --to YYYY-MM-DD FILE...';

function describeOccurrence({ uid, event, start, end, isAllDay }) {
  const formatTime = (instant) =>
    isAllDay ? formatIsoDate(getWallDay(instant)) : new Date(instant).toISOString();
  return { uid, title: event.title, start: formatTime(start), end: formatTime(end), allDay: isAllDay };
}

function describeTask({ text }) {
  const { uid, title, due, isDone } = parseTask(text);
  return { uid, title, due, done: isDone };
}

function inspectContent(bytes, from, to) {
  let missingUidCount = 0;
  const { objects, errors } = splitCalendarFile(
    decodeObjectFile(bytes),
    () => `missing-uid-${++missingUidCount}`,
  );
  if (objects.length === 0 && errors.length > 0) throw errors[0].error;
  const occurrences = objects
    .filter(({ kind }) => kind === 'event')
    .flatMap(({ uid, text }) =>
      expandSeries(readSeries(parseCalendar(text)), from, to).map((occurrence) => ({ ...occurrence, uid })),
    );
  return {
    occurrences: occurrences.sort(compareOccurrences).map(describeOccurrence),
    tasks: objects.filter(({ kind }) => kind === 'task').map(describeTask),
    ...(errors.length > 0 && {
      malformed: errors.map(({ uid, title, error }) => ({ uid, title, reason: error.message })),
    }),
  };
}

/** The range starts and ends at local midnight, and `--to` is exclusive. */
export function inspectCalendar(commandArguments) {
  const options = { from: { type: 'string' }, to: { type: 'string' } };
  const { values, positionals } = parseArgs({ args: commandArguments, options, allowPositionals: true });
  const [from, to] = [values.from, values.to].map((date) => moment(date, moment.ISO_8601).valueOf());
  if (!(from <= to) || positionals.length === 0) throw new Error(USAGE);
  return inspectFiles(positionals, (bytes) => inspectContent(bytes, from, to));
}
