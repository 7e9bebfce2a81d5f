import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  option,
  record,
  shuffledSubarray,
  subarray,
  tuple,
} from 'fast-check';

import { addIdentities } from './identities';
import { ensureRoleMailbox } from './mailboxes';
import { storeSummaries } from './messageStorage';
import { createTestRuntime } from '../../test/createTestRuntime';
import { ADA, BEN, buildHeaders, CLEO, SAM } from '../../test/factories';

const ALIAS = { name: 'Sam', email: 'sam@alias.example' };
const LIST = { name: 'Climbers', email: 'climbers@lists.example' };
const PEOPLE = [SAM, ALIAS, ADA, BEN, CLEO];

// Few distinct Message-IDs make duplicates, missing ancestors and reference cycles common.
const messageIdArbitrary = constantFrom('a@x', 'b@x', 'c@x', 'd@x', 'e@x', 'f@x');
const messageArbitrary = record({
  roles: subarray(['inbox', 'archive', 'other', 'spam'], { minLength: 1, maxLength: 2 }),
  messageId: messageIdArbitrary,
  inReplyTo: option(messageIdArbitrary),
  references: array(messageIdArbitrary, { maxLength: 2 }),
  sender: constantFrom(...PEOPLE),
  to: subarray([...PEOPLE, LIST], { maxLength: 3 }),
  subject: constantFrom('Plans', 'Re: Plans', 'Re: Plans', 'Fwd: Plans'),
  listFields: constantFrom({}, {}, {}, { listId: 'climbers.lists.example', listPost: LIST.email }),
});

function buildCopies(messages) {
  return messages.flatMap(({ roles, listFields, ...fields }, index) => {
    const headers = buildHeaders({ ...fields, ...listFields });
    const summary = {
      uid: index + 1,
      headers,
      receivedAt: headers.date,
      size: 1,
      isSeen: false,
      isFlagged: false,
      isDraft: false,
    };
    const isFromUser = [SAM, ALIAS].includes(fields.sender);
    return roles.map((role) => ({ role: role === 'other' && isFromUser ? 'sent' : role, summary }));
  });
}

/** Stores the copies one by one, adds the alias before or after them, and returns the resulting grouping. */
async function computeGrouping(copies, { isAliasAddedFirst }) {
  const { runtime, database, account, queryRows } = await createTestRuntime();
  const addAlias = () => database.write((connection) => addIdentities(connection, account.id, [ALIAS.email]));
  if (isAliasAddedFirst) await addAlias();
  for (const { role, summary } of copies) {
    await database.write(async (connection) =>
      storeSummaries(connection, await ensureRoleMailbox(connection, account.id, role), [summary]),
    );
  }
  if (!isAliasAddedFirst) {
    await addAlias();
    await runtime.mailSync.regroupMessages(account.id);
  }
  return queryRows(
    `SELECT date, is_outgoing, conversations.participant_key, conversations.receiving_address, state, unread_count
     FROM messages JOIN conversations ON conversations.id = conversation_id ORDER BY date`,
  );
}

test('grouping is the same for any arrival order', async () => {
  const ordersArbitrary = array(messageArbitrary, { minLength: 2, maxLength: 10 })
    .map(buildCopies)
    .chain((copies) => tuple(constant(copies), shuffledSubarray(copies, { minLength: copies.length })));

  await assert(
    asyncProperty(ordersArbitrary, async ([copies, shuffledCopies]) => {
      const expectedGrouping = await computeGrouping(copies, { isAliasAddedFirst: true });

      expect(await computeGrouping(shuffledCopies, { isAliasAddedFirst: false })).toEqual(expectedGrouping);
    }),
    { seed: 20270109, numRuns: 300 },
  );
});
