import { screen } from '@testing-library/react-native';

import { createTestRuntime } from '../../test/createTestRuntime';
import { renderApp } from '../../test/renderApp';

test('shows no tab bar while there is no account', async () => {
  renderApp(await createTestRuntime({ hasAccount: false }));

  await screen.findByRole('button', { name: 'Add IMAP/SMTP account' });

  expect(screen.queryByRole('tab')).toBeNull();
});

test('selects the section whose tab is pressed', async () => {
  const user = renderApp(await createTestRuntime());

  await user.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
