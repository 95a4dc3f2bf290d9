import { screen, within } from '@testing-library/react-native';

import { advanceTime, type User } from './renderApp';

type Element = ReturnType<typeof screen.getByText>;
type Queries = ReturnType<typeof within>;

const MODAL_TRANSITION_MS = 300;

export function getField(label: string): Element {
  return screen.getByLabelText(new RegExp(`^${label}.*, (kilo|milli|grams|percent|hours)`));
}

export function getButton(label: string): Element {
  return screen.getByRole('button', { name: new RegExp(`^${label}`) });
}

export function getOption(groupLabel: string, label: string): Element {
  return within(screen.getByLabelText(groupLabel)).getByLabelText(label);
}

export function getResults(calculator: 'gir' | 'mixer' | 'nutrition'): Queries {
  return within(screen.getByTestId(`${calculator}-results`));
}

export async function openTab(
  user: User,
  name: 'GIR' | 'Mixer' | 'Nutrition' | 'Settings',
): Promise<void> {
  await user.press(screen.getByLabelText(new RegExp(`^${name}(, tab.*)?$`)));
}

/** Replaces the text of a field key by key, then leaves it. */
export async function replaceText(user: User, label: string, text: string): Promise<void> {
  await user.clear(getField(label));
  await user.type(getField(label), text);
}

/** Runs a modal's animation, then the callback that follows its last render. */
export async function waitForModal(): Promise<void> {
  await advanceTime(MODAL_TRANSITION_MS);
  await advanceTime(MODAL_TRANSITION_MS);
}

/** Presses a button that opens or closes a modal. */
export async function pressAndWaitForModal(user: User, label: string): Promise<void> {
  // A dialog's button follows the button of the same name that opened it.
  const buttons = screen.getAllByRole('button', { name: new RegExp(`^${label}`) });
  await user.press(buttons.at(-1)!);
  await waitForModal();
}

export async function addSource(user: User, name: string): Promise<void> {
  await pressAndWaitForModal(user, 'Add source');
  await pressAndWaitForModal(user, name);
}
