import { configure } from '@testing-library/react-native';

// The first render of a test file loads React Native's lazy modules.
configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

// React Native's own mock never calls onDismiss, which iOS does after the modal has left the screen.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  function Modal({ visible, onDismiss, children }) {
    const reportDismissal = useEffectEvent(() => onDismiss?.());
    useEffect(() => {
      if (!visible) reportDismissal();
    }, [visible]);
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});

// The text of this input is the editor's markup.
jest.mock('react-native-enriched-html', () => {
  const { TextInput } = jest.requireActual('react-native');
  function EnrichedTextInput({ ref, accessibilityLabel, defaultValue, onFocus, onChangeHtml }) {
    const reportHtml = (value) => onChangeHtml({ nativeEvent: { value } });
    return <TextInput {...{ ref, accessibilityLabel, defaultValue, onFocus }} onChangeText={reportHtml} />;
  }
  return { EnrichedTextInput };
});

// While it loads, @exodus/bytes infers from a global Buffer that TextDecoder reads UTF-16, which Expo's does
// not. Hermes has no Buffer.
const { Buffer: NodeBuffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = NodeBuffer;
