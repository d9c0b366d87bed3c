import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createMealLog, createPlan } from '../../support/factories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createFamilyFixture, listRequests } from '../../support/testServer';
import { ScreenHeader } from '../../../src/components/ScreenHeader';

// Counts the screen's renders, each of which renders its header.
jest.mock('../../../src/components/ScreenHeader', () => ({
  ScreenHeader: jest.fn(jest.requireActual('../../../src/components/ScreenHeader').ScreenHeader),
}));

async function openToday(existingMealFields) {
  const { server, user, profile } = createFamilyFixture({ displayName: 'Maya' });
  createPlan(server, { profile, foods: [{ name: 'Carrot' }, { name: 'Pasta' }] });
  if (existingMealFields) {
    createMealLog(server, { profile, ...existingMealFields });
  }
  const app = await renderApp({ server, user });
  await screen.findByText('Logged today');
  return { server, app };
}

async function openNewMeal(existingMealFields) {
  const fixture = await openToday(existingMealFields);
  await pressButton('Log meal');
  return fixture;
}

async function fillValidMeal() {
  await pressControl('checkbox', 'Carrot');
  await pressControl('radio', 'Touched', within(screen.getByLabelText('Carrot')));
  await pressControl('radio', 'Calm');
}

it('names the profile that it writes to', async () => {
  await openNewMeal();

  expect(await screen.findByText('For Maya')).toBeOnTheScreen();
});

it('addresses a self profile as "you"', async () => {
  await renderApp(createFamilyFixture({ subjectType: 'self' }));

  await pressButton('Log meal');

  expect(await screen.findByText('For you')).toBeOnTheScreen();
  expect(screen.getByText('Which foods were there?')).toBeOnTheScreen();
});

it('names the day of a meal that was saved to an earlier one', async () => {
  await openNewMeal();
  await fillValidMeal();
  await pressButton('Date: Today. Change');
  await pressControl('radio', 'Yesterday');

  await pressButton('Save');

  expect(await screen.findByText('Saved · Yesterday')).toBeOnTheScreen();
});

it('lists the unanswered fields above the save button', async () => {
  await openNewMeal();
  await pressControl('checkbox', 'Pasta');

  await pressButton('Save');

  expect(
    await screen.findByText('Still to choose: what happened with Pasta, how calm the meal was.'),
  ).toBeOnTheScreen();
});

it('sends the entered meal', async () => {
  const { server } = await openNewMeal();
  await pressControl('radio', 'Dinner');
  await fillValidMeal();
  await fillField('Note (optional)', ' Sat with us. ');

  await pressButton('Save');

  await waitFor(() =>
    expect(server.db.mealLogs).toMatchObject([
      {
        mealType: 'dinner',
        calmness: 4,
        note: 'Sat with us.',
        foods: [{ name: 'Carrot', level: 3 }],
      },
    ]),
  );
});

it('preselects no level', async () => {
  await openNewMeal();

  await pressControl('checkbox', 'Carrot');

  expect(
    within(screen.getByLabelText('Carrot')).queryByRole('radio', { checked: true }),
  ).toBeNull();
});

it.each(['Choose at least one food.', 'Choose how calm it was.'])(
  'reports "%s" for an empty form',
  async (message) => {
    await openNewMeal();

    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

it('asks for the level of a food that was typed but not added', async () => {
  await openNewMeal();
  await fillValidMeal();
  await pressButton('Other');
  await fillField('Another food', 'Peas');

  await pressButton('Save');

  expect(await screen.findByText('Choose what happened with this food.')).toBeOnTheScreen();
});

it('selects the plan food that matches typed text', async () => {
  await openNewMeal();
  await pressButton('Other');
  await fillField('Another food', ' CARROT ');

  await pressButton('Add');

  expect(screen.getByRole('checkbox', { name: /carrot/i })).toBeChecked();
});

it('does not split a known food name with a comma on save', async () => {
  await openNewMeal({ foods: [{ name: 'Rice, white', level: 5 }] });
  await pressButton('Other');
  await fillField('Another food', 'rice, white');

  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Rice, white' })).toBeChecked();
});

it('reuses the foods of the last meal of the selected type', async () => {
  await openNewMeal({ date: '2026-01-05', mealType: 'snack', foods: [{ name: 'Pear', level: 5 }] });
  await pressControl('radio', 'Snack');

  await pressButton('Same foods as last snack');

  expect(screen.getByRole('checkbox', { name: 'Pear' })).toBeChecked();
});

it('lists a meal that was saved offline as pending', async () => {
  const { app } = await openNewMeal();
  await fillValidMeal();
  await app.goOffline();

  await pressButton('Save');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('saves one meal after a double tap', async () => {
  await openNewMeal();
  await fillValidMeal();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await screen.findAllByText('Carrot · touched')).toHaveLength(1);
});

it('keeps the entered values when the disk write fails', async () => {
  const { app } = await openNewMeal();
  await fillValidMeal();
  app.services.storage.setItem = () => Promise.reject(new Error('disk is full'));

  await pressButton('Save');
  await screen.findByText(/We couldn't save this on your phone/);

  expect(screen.getByRole('checkbox', { name: 'Carrot' })).toBeChecked();
});

it('asks for confirmation before a changed form closes', async () => {
  await openNewMeal();
  await fillField('Note (optional)', 'Sat with us.');

  await pressButton('Close');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('closes an unchanged form without confirmation', async () => {
  await openNewMeal();

  await pressButton('Close');

  expect(await screen.findByText('Today with Maya')).toBeOnTheScreen();
});

it('does not re-render the screen on a keystroke', async () => {
  await openNewMeal();
  await screen.findByText('For Maya');
  ScreenHeader.mockClear();

  await fillField('Note (optional)', 'S');
  await fillField('Note (optional)', 'Sa');

  expect(ScreenHeader).not.toHaveBeenCalled();
});

it('updates an existing meal', async () => {
  const { server } = await openToday({ mealType: 'lunch', calmness: 2 });
  await pressButton('Lunch');
  await pressControl('radio', 'Very calm');

  await pressButton('Save changes');

  await waitFor(() => expect(server.db.mealLogs).toMatchObject([{ calmness: 5 }]));
});

it('deletes a changed meal after one confirmation', async () => {
  const { server } = await openToday({ mealType: 'lunch' });
  await pressButton('Lunch');
  await pressControl('radio', 'Very calm');

  await pressButton('Delete this meal');
  await pressButton('Delete');
  await screen.findByText('Meals you log will show up here.');

  expect(listRequests(server, 'DELETE /meal-logs/{id}')).toHaveLength(1);
});

it('confirms an offline delete as a delete', async () => {
  const { app } = await openToday({ mealType: 'lunch' });
  await pressButton('Lunch');
  await app.goOffline();

  await pressButton('Delete this meal');
  await pressButton('Delete');

  expect(
    await screen.findByText('Meal deleted. This will sync when you are back online.'),
  ).toBeOnTheScreen();
});
