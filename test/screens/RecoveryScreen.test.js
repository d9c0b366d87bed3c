import { screen, waitFor } from '@testing-library/react-native';

import { createPlan } from '../support/factories';
import { pressButton, pressControl } from '../support/interactions';
import { createPlanFixture } from '../support/planFactories';
import { renderApp } from '../support/renderApp';
import { fillRoutineText, renderPlanEditor } from '../support/renderPlanEditor';
import { createFamilyFixture } from '../support/testServer';

jest.mock('../../src/screens/family/MealFormScreen', () => ({
  MealFormScreen() {
    throw new Error('injected render error');
  },
}));
jest.mock('../../src/screens/plan/PlanPreviewScreen', () => ({
  PlanPreviewScreen() {
    throw new Error('injected render error');
  },
}));

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('appears after a render error', async () => {
  await renderApp(createFamilyFixture());

  await pressButton('Log meal');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

it('returns to Today on retry', async () => {
  await renderApp(createFamilyFixture({ displayName: 'Maya' }));
  await pressButton('Log meal');

  await pressButton('Try again');

  expect(await screen.findByText('Today with Maya')).toBeOnTheScreen();
});

it('sends an item that was pending before the render error', async () => {
  const { server, user, profile } = createFamilyFixture();
  createPlan(server, { profile, steps: [{ title: 'Set the table' }] });
  const app = await renderApp({ server, user });
  await screen.findByText('Set the table');
  await app.goOffline();
  await pressControl('checkbox', 'Set the table');
  await pressButton('Log meal');
  await screen.findByText('Something went wrong');

  await app.goOnline();

  await waitFor(() => expect(server.db.completions).toHaveLength(1));
});

it('restores plan text that was unsaved before the render error', async () => {
  const app = await renderPlanEditor(createPlanFixture());
  await app.goOffline();
  await fillRoutineText('Dinner at five');
  await pressButton('Preview as the family');
  await pressButton('Try again');

  await pressButton(/^Maya,/);
  await pressButton('Edit plan');
  await pressControl('radio', 'Routine');

  expect(await screen.findByDisplayValue('Dinner at five')).toBeOnTheScreen();
});
