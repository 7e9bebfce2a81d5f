import { notifyManager } from '@tanstack/react-query';
import { act, render, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../src/App';
import { useOpenConversationStore } from '../src/features/conversation/useOpenConversation';
import { useOverlayStore } from '../src/ui/overlays/overlayStore';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
export const TABLET_WINDOW = { width: 1194, height: 834, scale: 2, fontScale: 1 };

// A simulated press lasts 130 ms of real time, so a stall of the process turns it into a long press.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

// Query results arrive between the steps of a test, where React expects updates to be wrapped in act().
notifyManager.setNotifyFunction((notify) => (globalThis.IS_REACT_ACT_ENVIRONMENT ? act(notify) : notify()));

/** Renders the whole app on the services of `createTestRuntime`, and returns the simulated user. */
export function renderApp({ services }, window = PHONE_WINDOW) {
  useOverlayStore.setState(useOverlayStore.getInitialState());
  useOpenConversationStore.setState(useOpenConversationStore.getInitialState());
  Dimensions.set({ window, screen: window });
  render(<App services={services} />);
  return userEvent.setup();
}
