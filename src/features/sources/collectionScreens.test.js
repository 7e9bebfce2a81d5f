import { screen } from '@testing-library/react-native';

import { DAV_LOGIN, openAddressBook } from '../../../test/addressBook';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { UNTRUSTED_CERTIFICATE } from '../../../test/fakes/FakeServer';
import { buildNamedVCard, buildTodo } from '../../../test/objectTexts';
import { renderApp } from '../../../test/renderApp';
import { listSources } from '../../database/collections/sources';

const findButton = (name) => screen.findByRole('button', { name });

/** `prepareStore` fills the server of a DAV source. */
async function renderSection(section, prepareStore) {
  const context = await createTestRuntime();
  if (prepareStore) {
    prepareStore(context.server.collectionStore);
    await openAddressBook(context.runtime, DAV_LOGIN);
  }
  const user = renderApp(context);
  await user.press(await screen.findByTestId(`section-${section}`));
  return { ...context, user };
}

function addAda(store) {
  store.setObject(
    'contacts',
    'ada.vcf',
    buildNamedVCard('Ada Byrne', ['EMAIL:ada@example.org', 'TEL:+44 20 7946']),
  );
}

test('a completed task moves to Done', async () => {
  const { user } = await renderSection('Tasks', (store) =>
    store.setObject('tasks', '1.ics', buildTodo(['SUMMARY:Pack'])),
  );

  await user.press(await screen.findByRole('checkbox', { name: 'Pack', checked: false }));
  await screen.findByText('Nothing to do');
  await user.press(screen.getByRole('tab', { name: 'Done' }));

  expect(await screen.findByRole('checkbox', { name: 'Pack', checked: true })).toBeOnTheScreen();
});

test('a task without a title gets an inline error', async () => {
  const { user } = await renderSection('Tasks');
  await user.press(await findButton('New task'));

  await user.press(await findButton('Save'));

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
});

test('a new contact opens with what was entered', async () => {
  const { user, services } = await renderSection('Contacts');
  await user.press(await findButton('New contact'));
  await user.paste(await screen.findByLabelText('Name'), 'Ben Ito');
  await user.paste(screen.getByLabelText('Phone'), '+1 555 01');

  await user.press(await findButton('Save'));
  await user.press(await findButton(/^\+1 555 01/));

  expect(services.openedUrls).toEqual(['tel:+155501']);
});

test('Undo restores a deleted contact', async () => {
  const { user } = await renderSection('Contacts', addAda);
  await user.press(await findButton(/Ada Byrne/));
  await user.press(await findButton('Delete contact'));
  await screen.findByText('No contacts yet');

  await user.press(await findButton('Undo'));

  expect(await findButton(/Ada Byrne/)).toBeOnTheScreen();
});

test('a contact of a read-only address book cannot be edited or deleted', async () => {
  const { user } = await renderSection('Contacts', (store) => {
    addAda(store);
    store.collections.at(-1).isReadOnly = true;
  });

  await user.press(await findButton(/Ada Byrne/));

  await findButton('Write');
  expect(screen.queryByRole('button', { name: /^(Edit|Delete contact)$/ })).toBeNull();
});

test('a refused edit shows the reason of the server', async () => {
  const { user, server } = await renderSection('Contacts', addAda);
  server.failCalls('putObject', 'operation_refused', 'Quota exceeded.');
  await user.press(await findButton(/Ada Byrne/));
  await user.press(await findButton('Edit'));
  await user.paste(await screen.findByLabelText('Notes'), 'Printer');

  await user.press(await findButton('Save'));

  expect(await screen.findByText('Quota exceeded.')).toBeOnTheScreen();
});

test('a source with an untrusted certificate is added once the user trusts it', async () => {
  const { user, server, database } = await renderSection('Settings');
  server.hasUntrustedCertificate = true;
  await user.press(await findButton(/^Calendars and contacts/));
  await user.press(await findButton(/^Add source/));
  await user.paste(await screen.findByLabelText('Server URL'), DAV_LOGIN.url);
  await user.paste(screen.getByLabelText('User name'), DAV_LOGIN.username);
  await user.paste(screen.getByLabelText('Password'), DAV_LOGIN.password);
  await user.press(await findButton('Test & Save'));

  await user.press(await findButton(/^Trust/));

  await screen.findByText('CardDAV · sam');
  const [{ dav }] = await database.read(listSources);
  expect(dav.certificateFingerprint).toBe(UNTRUSTED_CERTIFICATE.fingerprint);
});
