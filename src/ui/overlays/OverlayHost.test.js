import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { OverlayHost } from './OverlayHost';
import { requestConfirmation, showMenu, showToast, useOverlayStore } from './overlayStore';
import { i18n } from '../../i18n';

beforeEach(() => {
  useOverlayStore.setState(useOverlayStore.getInitialState());
  render(
    <I18nextProvider i18n={i18n}>
      <OverlayHost />
    </I18nextProvider>,
  );
});

afterEach(() => jest.useRealTimers());

const pressControl = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const openMenu = (label, onPress = () => {}) => showMenu({ items: [{ label, onPress }] });
const confirmAction = (confirmLabel) => requestConfirmation({ title: 'Are you sure?', confirmLabel });

test('a menu item opens another menu', () => {
  act(() => openMenu('Export', () => openMenu('Personal')));
  pressControl('menuitem', 'Export');
  expect(screen.getByRole('menuitem', { name: 'Personal' })).toBeOnTheScreen();
});

test('a dialog waits until the open menu has closed', () => {
  act(() => openMenu('Export'));
  act(() => void confirmAction('Delete'));
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  pressControl('menuitem', 'Export');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
});

test('a dialog that is requested while another closes does not receive its answer', async () => {
  const onAnswer = jest.fn();
  act(() => void confirmAction('Archive'));
  await act(async () => {
    pressControl('button', 'Archive');
    confirmAction('Delete').then(onAnswer);
  });
  expect(onAnswer).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
});

test.each([false, true])(
  'Undo outlasts 10 seconds only with a screen reader (enabled: %s)',
  async (isEnabled) => {
    jest.useFakeTimers();
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isEnabled);
    await act(async () => showToast({ message: 'Archived', action: { label: 'Undo', onPress: () => {} } }));
    act(() => jest.advanceTimersByTime(10_000));
    expect(screen.queryByRole('button', { name: 'Undo' }) !== null).toBe(isEnabled);
  },
);
