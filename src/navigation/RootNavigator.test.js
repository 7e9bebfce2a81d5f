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

test('hides the splash screen when the first screen is ready', async () => {
  const { services } = await createTestRuntime({ hasAccount: false });
  services.hideSplashScreen = jest.fn();

  renderApp({ services });
  expect(services.hideSplashScreen).not.toHaveBeenCalled();
  await screen.findByRole('button', { name: 'Add IMAP/SMTP account' });

  expect(services.hideSplashScreen).toHaveBeenCalled();
});

test('hides the splash screen when the database cannot be opened', async () => {
  const { services } = await createTestRuntime({ hasAccount: false });
  const hideSplashScreen = jest.fn();
  const openDatabaseDriver = () => Promise.reject(new Error('disk I/O error'));

  renderApp({ services: { ...services, hideSplashScreen, openDatabaseDriver } });
  await screen.findByRole('button', { name: 'Try again' });

  expect(hideSplashScreen).toHaveBeenCalled();
});

test('recovers from an error that a screen throws while it renders', async () => {
  const { services } = await createTestRuntime();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const user = renderApp({ services });
  const calendarTab = await screen.findByRole('tab', { name: 'Calendar' });
  const getMonth = jest.spyOn(Date.prototype, 'getMonth').mockImplementation(() => {
    throw new RangeError('Invalid time value');
  });

  await user.press(calendarTab);
  getMonth.mockRestore();
  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Mail' })).toBeSelected();
  logError.mockRestore();
});
