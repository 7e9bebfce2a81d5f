import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { searchContactsWithoutConversation } from '../../database/contacts/contacts';
import { searchMessages } from '../../database/search/messageSearch';
import { searchPeople } from '../../database/search/peopleSearch';
import { parseQuery } from '../../domain/search/query';
import { searchOnServer } from '../../sync/serverSearch';
import { useDatabaseQuery } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';
import { useBodyLoading } from '../runtime/useBodyLoading';

const PAGE_SIZE = 50;
const PEOPLE_LIMIT = 4;

/**
 * Returns the `results` of `query`, which stay those of the previous query while it loads. `serverSearch` is
 * a react-query result that runs on `refetch`, and its matches join the messages.
 * @param {import('../../database/search/messageSearch').MessageQuery} query
 */
export function useMailSearch(query) {
  const runtime = useRuntime();
  const [paging, setPaging] = useState(null);
  const limit = paging?.text === query.text ? paging.limit : PAGE_SIZE;

  const serverSearch = useQuery({
    queryKey: ['serverSearch', query],
    queryFn: () => searchOnServer(runtime, query),
    enabled: false,
    gcTime: 0,
  });
  const serverMatchIds = serverSearch.data?.messageIds ?? [];

  const {
    data: results,
    error,
    refetch,
  } = useDatabaseQuery(
    ['mailSearch', query, limit, serverMatchIds],
    async (connection) => ({
      text: query.text,
      phrases: parseQuery(query.text),
      people: query.visibility === 'feed' ? await searchPeople(connection, query, PEOPLE_LIMIT) : [],
      contacts:
        query.visibility === 'feed'
          ? await searchContactsWithoutConversation(connection, query.text, PEOPLE_LIMIT)
          : [],
      messages: await searchMessages(connection, query, limit, serverMatchIds),
    }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const messages = results?.messages ?? [];
  useBodyLoading(
    messages.filter(({ id, hasBody }) => !hasBody && serverMatchIds.includes(id)).map(({ id }) => id),
  );

  function loadNextPage() {
    if (messages.length === limit) setPaging({ text: query.text, limit: limit + PAGE_SIZE });
  }

  return { results, error, refetch, loadNextPage, serverSearch };
}
