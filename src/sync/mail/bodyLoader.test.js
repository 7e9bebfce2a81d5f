import { createBodyLoader } from './bodyLoader';
import { createTestRuntime } from '../../../test/createTestRuntime';

test('requests the bodies that a full response omits', async () => {
  const context = await createTestRuntime();
  const { mailStore } = context;
  const fetchAllBodies = mailStore.fetchBodies.bind(mailStore);
  for (let index = 0; index < 3; index += 1) mailStore.addMessage();
  mailStore.fetchBodies = () => [];
  await context.syncMail();
  const messages = await context.queryRows('SELECT id FROM messages');
  const transport = { fetchBodies: async (query) => fetchAllBodies(query).slice(0, 1) };
  const { loadBodies } = createBodyLoader({
    database: context.runtime.database,
    transports: { getTransport: async () => transport },
  });

  await loadBodies(messages.map(({ id }) => id));

  expect(await context.queryRows('SELECT id FROM messages WHERE has_body')).toHaveLength(3);
});
