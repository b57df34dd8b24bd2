import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import type {IsoDate} from '../src/domain/types';
import {DATE_PICKER_LABEL} from './fakes/DatePicker';
import {advanceTime} from './renderApp';

/** Presses the element with `name` and `role`, and renders what follows. */
export async function pressControl(name: string | RegExp, role: string): Promise<void> {
  await userEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl(name, 'button');
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(screen.getByLabelText(name));
  await advanceTime();
}

/** Opens the builder's property from its row on the Dashboard. */
export function openProperty(): Promise<void> {
  return pressButton('14 Albion Street');
}

/** Replaces a field's text without leaving the field. */
export function changeField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Replaces the text of each field, by label, and leaves the field. */
export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    changeField(label, text);
    await advanceTime();
    fireEvent(screen.getByLabelText(label), 'blur');
    await advanceTime();
  }
}

export async function chooseDate(label: string, date: IsoDate): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  changeField(DATE_PICKER_LABEL, date);
  await advanceTime();
}

export async function toggleSwitch(name: string): Promise<void> {
  fireEvent(screen.getByRole('switch', {name}), 'valueChange', true);
  await advanceTime();
}

/** From the Dashboard, saves a new rent for the builder's property and stays on its detail screen. */
export async function editRent(rentText: string): Promise<void> {
  await openProperty();
  await pressButton('Edit property');
  await fillFields({'Monthly rent': rentText});
  await pressButton('Save property');
}
