import * as netInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { getInitialURL } from 'expo-linking';
import * as secureStore from 'expo-secure-store';
import * as splashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, AppState, Platform } from 'react-native';

import { createNativeServices } from './createNativeServices';
import { PdfView } from './PdfView';
import { systemIntegration } from './systemIntegration';
import { openDatabase } from '../../database/openDatabase';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-linking', () => ({
  addEventListener: () => ({ remove: () => {} }),
  getInitialURL: jest.fn(async () => 'mailto:ada@studio.example'),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: () => {} }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('./systemIntegration', () => ({
  systemIntegration: {
    beginBackgroundTask: async () => 7,
    endBackgroundTask: jest.fn(),
    excludeFromBackup: jest.fn(),
  },
}));

let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = createNativeServices();
});

test('retains the splash screen until the app hides it', () => {
  expect(splashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(splashScreen.hide).not.toHaveBeenCalled();
  services.hideSplashScreen();
  expect(splashScreen.hide).toHaveBeenCalled();
});

test('stores a secret that a locked phone can read and no backup can carry', async () => {
  await services.secretStore.setSecret('account.1', 'token');
  expect(secureStore.setItemAsync).toHaveBeenCalledWith('account.1', 'token', {
    keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('removes the color scheme override for the system appearance', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  services.applyAppearance('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test('ends the background task also when its work fails', async () => {
  const result = services.lifecycle.delaySuspension(() => Promise.reject(new Error('Send failed')));
  await expect(result).rejects.toThrow('Send failed');
  expect(systemIntegration.endBackgroundTask).toHaveBeenCalledWith(7);
});

test('reports the initial URL once per process on iOS, and once per activity on Android', async () => {
  const listener = jest.fn();
  services.incomingLinks.subscribe(listener);
  services.incomingLinks.subscribe(listener);
  await getInitialURL();
  expect(listener).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 2 }));
});

describe('the database driver', () => {
  let nativeDatabase;

  beforeEach(() => {
    const sqlite = new Database(':memory:');
    async function prepareAsync(sql) {
      const statement = sqlite.prepare(sql);
      const executeAsync = async (parameters) =>
        statement.reader
          ? { getAllAsync: async () => statement.all(parameters) }
          : { changes: statement.run(parameters).changes, getAllAsync: async () => [] };
      return { executeAsync };
    }
    nativeDatabase = {
      execAsync: async (script) => sqlite.exec(script),
      prepareAsync: jest.fn(prepareAsync),
    };
    openDatabaseAsync.mockResolvedValue(nativeDatabase);
  });

  test('prepares a repeated statement once', async () => {
    const driver = await services.openDatabaseDriver();
    await driver.getAll('SELECT ? AS number', [1]);
    expect(await driver.getAll('SELECT ? AS number', [2])).toEqual([{ number: 2 }]);
    expect(nativeDatabase.prepareAsync).toHaveBeenCalledTimes(1);
  });

  test('uses a durable directory that is excluded from the backup', async () => {
    await services.openDatabaseDriver();
    const [, , directoryUri] = openDatabaseAsync.mock.lastCall;
    expect(directoryUri).toMatch(/\/document\/private\/?$/);
    expect(systemIntegration.excludeFromBackup).toHaveBeenCalledWith(directoryUri);
  });

  test('applies the migrations and counts changed rows', async () => {
    const database = await openDatabase(await services.openDatabaseDriver());
    const rowCount = await database.write((connection) =>
      connection.run('UPDATE collections SET is_hidden = ?', [true]),
    );
    expect(rowCount).toBe(3);
  });
});

describe('connectivity', () => {
  test('probes no URL', () => {
    expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test('reports only changes, and treats an unknown state as online', () => {
    const listener = jest.fn();
    services.connectivity.subscribe(listener);
    const [reportState] = netInfo.addEventListener.mock.lastCall;
    [null, true, false, false, null].forEach((isConnected) => reportState({ isConnected }));
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('reads the state again when the app resumes', () => {
    const [, reportAppState] = AppState.addEventListener.mock.lastCall;
    reportAppState('active');
    expect(netInfo.refresh).toHaveBeenCalled();
  });
});

describe('web views', () => {
  const canLoad = (url) => screen.root.props.onShouldStartLoadWithRequest({ url });

  test('HtmlView runs no script and loads only its document', () => {
    render(<services.HtmlView html="<p>Hello</p>" />);
    expect(screen.root.props.javaScriptEnabled).toBe(false);
    expect(['about:blank', 'https://studio.example/'].map(canLoad)).toEqual([true, false]);
  });

  test('HtmlView passes a pressed link to onOpenLink', () => {
    const onOpenLink = jest.fn();
    render(<services.HtmlView html="<p>Hello</p>" onOpenLink={onOpenLink} />);
    fireEvent(screen.root, 'openWindow', { nativeEvent: { targetUrl: 'https://studio.example/' } });
    expect(onOpenLink).toHaveBeenCalledWith('https://studio.example/');
  });

  test('HtmlView replaces a view whose process has ended', () => {
    render(<services.HtmlView html="<p>Hello</p>" />);
    const firstView = screen.root;
    fireEvent(
      firstView,
      Platform.select({ ios: 'contentProcessDidTerminate', android: 'renderProcessGone' }),
    );
    expect(screen.root === firstView).toBe(false);
  });

  test('PdfView reads only its file and follows no link', () => {
    render(<PdfView path="downloads/1/plan.pdf" />);
    const { source, allowingReadAccessToURL } = screen.root.props;
    expect(allowingReadAccessToURL).toBe(source.uri);
    expect([source.uri, 'https://studio.example/'].map(canLoad)).toEqual([true, false]);
  });
});
