import { Platform } from 'react-native';
import {
  KeyboardChatScrollView,
  KeyboardController,
  useKeyboardHandler,
} from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';

import { useBottomInset } from '../../ui/layout';

const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'interactive', default: 'none' });

/** Lifts its content with the keyboard, on the UI thread. */
export function FeedScrollView(scrollViewProps) {
  const safeAreaInset = useBottomInset();
  // KeyboardChatScrollView learns the keyboard's height from its movements, but a jump can mount it in between.
  const initialKeyboardInset = useSharedValue(
    KeyboardController.isVisible() ? KeyboardController.state().height - safeAreaInset : 0,
  );
  useKeyboardHandler(
    {
      onEnd: () => {
        'worklet';
        initialKeyboardInset.set(0);
      },
    },
    [],
  );
  return (
    <KeyboardChatScrollView
      offset={safeAreaInset}
      blankSpace={initialKeyboardInset}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      {...scrollViewProps}
    />
  );
}
