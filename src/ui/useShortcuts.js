/** Connects components to the keyboard commands of features/shortcuts/keymap.js. */
import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';

/** When several components handle a key, the one with the highest priority receives it. */
export const SHORTCUT_PRIORITIES = { app: 0, detailPane: 1, screen: 2, mode: 3 };

const registrations = new Set();

/**
 * Handles commands while the component's screen has the focus.
 * @param {Record<string, (() => void) | false | null | undefined>} handlers By command. A falsy one is skipped.
 */
export function useShortcuts(handlers, priority = SHORTCUT_PRIORITIES.screen) {
  const navigation = useContext(NavigationContext);
  useLayoutEffect(() => {
    const registration = { handlers, priority, navigation };
    registrations.add(registration);
    return () => registrations.delete(registration);
  });
}

/** Returns the active handler of the highest priority for any of `commands`, or undefined. */
export function findShortcutHandler(commands) {
  return [...registrations]
    .filter(({ navigation }) => navigation?.isFocused() ?? true)
    .sort((first, second) => second.priority - first.priority)
    .flatMap(({ handlers }) => commands.map((command) => handlers[command]))
    .find(Boolean);
}
