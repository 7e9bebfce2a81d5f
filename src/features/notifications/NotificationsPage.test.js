import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { renderApp } from '../../../test/renderApp';

let context;
let notifications;

beforeEach(async () => {
  context = await createTestRuntime();
  notifications = context.services.notifications;
  await context.syncMail();
});

async function openNotificationsPage() {
  const user = renderApp(context);
  await user.press(await screen.findByTestId('section-Settings'));
  await user.press(await screen.findByRole('button', { name: /^Notifications/ }));
  return user;
}

test('the tap that starts the app opens its conversation', async () => {
  context.mailStore.addMessage({ subject: 'Lunch', text: 'At noon?' });
  await context.syncMail();
  notifications.tapNotification(notifications.shownNotifications[0]);
  renderApp(context);
  expect(await screen.findByText('Lunch')).toBeOnTheScreen();
  await waitFor(() => expect(notifications.badgeCount).toBe(0));
});

test('the permission is requested only after the user accepts the explanation', async () => {
  notifications.permission = 'undetermined';
  context.mailStore.addMessage();
  const user = renderApp(context);
  const allowButton = await screen.findByRole('button', { name: 'Allow' });
  expect(notifications.permission).toBe('undetermined');
  await user.press(allowButton);
  await waitFor(() => expect(notifications.permission).toBe('granted'));
});

test('a denied permission is explained until the user returns from allowing it', async () => {
  notifications.permission = 'denied';
  const user = await openNotificationsPage();
  await user.press(await screen.findByRole('button', { name: 'Open device settings' }));
  expect(notifications.hasOpenedSystemSettings).toBe(true);
  expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();

  notifications.permission = 'granted';
  act(() => context.services.lifecycle.setInForeground(true));
  await waitFor(() => expect(screen.queryAllByText('Notifications are blocked').length).toBe(0));
});

test('the chosen fetch interval reschedules the background task', async () => {
  const user = await openNotificationsPage();
  await user.press(await screen.findByRole('button', { name: /^Background fetch/ }));
  await user.press(await screen.findByText('Every hour'));
  await waitFor(() => expect(context.services.backgroundTask.intervalMinutes).toBe(60));
});

test("an account's switch silences it", async () => {
  const user = await openNotificationsPage();
  await user.press(await screen.findByRole('switch', { name: context.account.email }));
  expect(context.runtime.settings.getState().silencedAccountIds).toEqual([context.account.id]);
});
