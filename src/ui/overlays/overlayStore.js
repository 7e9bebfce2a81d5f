/** Opens menus, dialogs and toasts from any event handler. OverlayHost renders them. */
import { create } from 'zustand';

import { i18n } from '../../i18n';
import { describeError } from '../../i18n/describeError';

export const useOverlayStore = create(() => ({ menu: null, dialog: null, toast: null, modalKey: 0 }));

/**
 * Opens a menu: at the position of `event` in a wide layout, else in a sheet. Falsy items are skipped.
 * A separator precedes each item whose `group` differs from that of the previous item.
 * @param {{title?: string, subtitle?: string, event?: object, items: {label: string, description?: string,
 *   group?: string, icon?: object, leading?: React.ReactNode, count?: number, isSelected?: boolean,
 *   isDestructive?: boolean, onPress: () => void}[]}} menu
 */
export function showMenu({ title, subtitle, items, event }) {
  // A menu whose items loaded late must not replace a question.
  if (useOverlayStore.getState().dialog) return;
  const { pageX, pageY } = event?.nativeEvent ?? {};
  const anchor = pageX ? { x: pageX, y: pageY } : null;
  useOverlayStore.setState({ menu: { title, subtitle, items: items.filter(Boolean), anchor } });
}

/**
 * Resolves with the `value` of the chosen action, or with null when the user cancels.
 * @param {{title: string, message?: string, cancelLabel?: string,
 *   actions: {label: string, value: unknown, variant?: string}[]}} dialog
 */
export function requestChoice(dialog) {
  useOverlayStore.getState().dialog?.resolve(null);
  return new Promise((resolve) => useOverlayStore.setState({ dialog: { ...dialog, resolve } }));
}

export async function requestConfirmation({ confirmLabel, isDestructive, ...dialog }) {
  const action = { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' };
  return (await requestChoice({ ...dialog, actions: [action] })) === true;
}

/** Opens a dialog whose only action closes it. */
export function showNotice({ title, message }) {
  requestChoice({ title, message, actions: [], cancelLabel: i18n.t('general:close') });
}

/** @param {{message: string, action?: {label: string, onPress: () => void}}} toast */
export function showToast(toast) {
  useOverlayStore.setState({ toast });
}

export function showErrorToast(error) {
  const { title, message } = describeError(error);
  showToast({ message: `${title}. ${message}` });
}
