import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';

/** Launches the app for a `createPlanFixture`, and opens its patient's plan editor. */
export async function renderPlanEditor({ server, user }) {
  const app = await renderApp({ server, user });
  await pressButton(/^Maya,/);
  await pressButton('Edit plan');
  await screen.findByLabelText('Plan options');
  return app;
}

export async function selectPlanMenuItem(label) {
  await pressButton('Plan options');
  await pressButton(label);
}

export async function fillRoutineText(text) {
  await pressControl('radio', 'Routine');
  await fillField('Shown to the family every day', text);
}

export function waitUntilSaved() {
  return screen.findByText('Draft of version 2 · saved');
}
