import { Platform } from 'react-native';

/** Returns the props that offer the menu items of `listItems()` to a screen reader. A browser has no such actions. */
export function createAccessibilityActionProps(listItems) {
  if (Platform.OS === 'web') return {};
  const items = listItems().map((item) => ({ name: item.label, ...item }));
  return {
    accessibilityActions: items.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      items.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
  };
}
