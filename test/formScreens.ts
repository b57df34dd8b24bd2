import {fireEvent, screen} from '@testing-library/react-native';
import type {IsoDate} from '../src/domain/types';
import {buildProperty} from './builders';
import {createFakeFilePicker} from './fakes/files';
import {advanceTime, pickDate, renderApp, type RenderAppOptions, type TestApp} from './renderApp';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

/** Replaces the text of each field, by label, and leaves the field. */
export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
    fireEvent(screen.getByLabelText(label), 'blur');
    await advanceTime();
  }
}

export async function chooseDate(label: string, date: IsoDate): Promise<void> {
  await pressControl(new RegExp(`^${label}: `));
  await pickDate(date);
}

export async function openNewPropertyForm(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await pressControl('Add your first property');
  return app;
}

/** Opens the detail of 14 Albion Street, which is the only property by default. */
export async function openPropertyDetail(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp({properties: [buildProperty()], ...options});
  await pressControl(/^14 Albion Street$/);
  return app;
}

/** Opens the import from Settings and picks a file that holds `text`. */
export async function importFile(text: string, options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp({services: {filePicker: createFakeFilePicker(text)}, ...options});
  await app.user.press(screen.getByLabelText(/^Settings/));
  await pressControl(/Import a spreadsheet/);
  await pressControl('Choose a CSV file');
  return app;
}
