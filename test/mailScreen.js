/** Finds and operates the controls of a rendered conversation list. */
import { fireEvent, screen } from '@testing-library/react-native';

import { pressElement, renderApp } from './renderApp';

/** Syncs `messages` into the result of `createListTestRuntime`, renders the app, and returns the simulated user. */
export async function renderMailScreen(context, messages) {
  messages.forEach((message) => context.mailStore.addMessage(message));
  await context.syncMail();
  return renderApp(context);
}

export const matchRow = ({ name }) => ({ name: new RegExp(`^${name}, `) });
export const findRow = (person) => screen.findByRole('button', matchRow(person));
export const pressButton = async (name) => pressElement(await screen.findByRole('button', { name }));
export const chooseMenuItem = async (name) => pressElement(await screen.findByRole('menuitem', { name }));

export async function runRowAction(person, actionName) {
  fireEvent(await findRow(person), 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function chooseListMenuItem(name) {
  await pressButton('List menu');
  await chooseMenuItem(name);
}
