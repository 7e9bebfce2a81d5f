import { useCallback } from 'react';

import { useCalendarNavigation } from './useCalendarNavigation';
import { suggestStart } from '../../domain/calendar/eventValues';
import { createMessageUrl } from '../../domain/collections/messageLinks';
import { stripSubjectPrefixes } from '../../domain/subjects';

/** Returns the function that opens the editor of a new event that links back to the given message. */
export function useCreateEventFromMessage() {
  const { createEvent } = useCalendarNavigation();
  return useCallback(
    (message) =>
      createEvent({
        start: suggestStart(Date.now(), Date.now()),
        title: stripSubjectPrefixes(message.headers.subject),
        notes: message.snippet,
        url: createMessageUrl(message),
      }),
    [createEvent],
  );
}
