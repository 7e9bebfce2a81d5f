import { addEventListeners } from './eventListeners';
import { getKeyName } from './keyNames';

const TEXT_FIELD_SELECTOR = 'textarea, input:not([type="checkbox"]), [contenteditable="true"]';
const TEXT_FIELD_SHORTCUT = 'Mod+Enter';
const ACTIVATION_KEYS = ['Enter', 'Space'];
const SLIDER_KEYS = ['ArrowLeft', 'ArrowRight'];

/** Returns true when `keyName` is one that moves the focus in a menu. */
function moveMenuFocus(menu, keyName) {
  const items = [...menu.querySelectorAll('[role="menuitem"]')];
  const index = items.indexOf(document.activeElement);
  const nextIndex = { ArrowDown: index + 1, ArrowUp: Math.max(index, 0) - 1, Home: 0, End: -1 }[keyName];
  if (nextIndex !== undefined) items.at(nextIndex % items.length).focus();
  return nextIndex !== undefined;
}

/** Reports the key presses that no dialog, text field or focused control needs for itself. */
export function createKeyboard() {
  const hasCommandKey = /Mac|iPhone|iPad/.test(navigator.userAgent);

  /** `runShortcut(keyName, isRepeat)` returns true when it handled the key. */
  function subscribe(runShortcut) {
    // A click focuses a control too, but Enter and Space are not meant for it afterwards.
    let keyboardFocusedElement = null;

    function handleKey(keyName, { target, repeat }) {
      const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
      if (dialog) return Boolean(dialog.querySelector('[role="menuitem"]')) && moveMenuFocus(dialog, keyName);
      if (target.matches(TEXT_FIELD_SELECTOR)) {
        if (keyName === 'Escape') target.blur();
        return keyName === TEXT_FIELD_SHORTCUT && runShortcut(keyName, repeat);
      }
      if (target === keyboardFocusedElement && ACTIVATION_KEYS.includes(keyName)) return false;
      if (target.role === 'slider' && SLIDER_KEYS.includes(keyName)) return false;
      const isHandled = runShortcut(keyName, repeat);
      if (isHandled) target.blur();
      return isHandled;
    }

    function keydown(event) {
      const keyName = getKeyName(event, hasCommandKey);
      if (keyName === null || !handleKey(keyName, event)) return;
      event.preventDefault();
      event.stopPropagation();
    }

    function focusin({ target }) {
      keyboardFocusedElement = target.matches(':focus-visible') ? target : null;
    }

    // The inputs of react-native-web stop key events from bubbling.
    return addEventListeners(document, { keydown, focusin }, { capture: true });
  }

  return { hasCommandKey, subscribe };
}
