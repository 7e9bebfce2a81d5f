import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../src/App';
import { useOpenConversationStore } from '../src/features/conversation/useOpenConversation';
import { ONBOARDING_SCREENS, SECTIONS, STACK_SCREENS } from '../src/navigation/routes';
import { useOverlayStore } from '../src/ui/overlays/overlayStore';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
export const TABLET_WINDOW = { width: 1194, height: 834, scale: 2, fontScale: 1 };

// Jest transforms a module when it loads, which must not count against the timeout of a test.
Object.values(SECTIONS).forEach(({ getComponent }) => getComponent());
Object.values({ ...ONBOARDING_SCREENS, ...STACK_SCREENS }).forEach((getComponent) => getComponent());

// Query results arrive between the steps of a test, where React expects updates to be wrapped in act().
notifyManager.setNotifyFunction((notify) => (globalThis.IS_REACT_ACT_ENVIRONMENT ? act(notify) : notify()));

/** The press of `userEvent` lasts 130 ms of real time, so a stall of the process would make it a long press. */
export async function pressElement(element) {
  fireEvent.press(element, { nativeEvent: {}, preventDefault() {} });
}

/** Renders the whole app on the services of `createTestRuntime`, and returns the simulated user. */
export function renderApp({ services }, window = PHONE_WINDOW) {
  useOverlayStore.setState(useOverlayStore.getInitialState());
  useOpenConversationStore.setState(useOpenConversationStore.getInitialState());
  Dimensions.set({ window, screen: window });
  render(<App services={services} />);
  return { ...userEvent.setup(), press: pressElement };
}
