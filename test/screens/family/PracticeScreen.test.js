import { screen, waitFor } from '@testing-library/react-native';

import { createCompletion, createPlan } from '../../support/factories';
import { pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createFamilyFixture, listRequests } from '../../support/testServer';

async function openPractice(completionFields) {
  const { server, user, profile } = createFamilyFixture({ safetyNote: 'Egg allergy.' });
  const plan = createPlan(server, {
    profile,
    foods: [{ name: 'Carrot', targetLevel: 3 }],
    steps: [
      {
        kind: 'practice',
        title: 'Build a tower',
        instructions: 'Stack the sticks.',
        foodName: 'Carrot',
      },
    ],
  });
  if (completionFields) {
    createCompletion(server, { profile, step: plan.steps[0], ...completionFields });
  }
  await renderApp({ server, user });
  await pressButton('Build a tower');
  await screen.findByText('What happened?');
  return server;
}

it.each([
  ['instructions', 'Stack the sticks.'],
  ['food', 'Carrot'],
  ['target level', 'Exploring: touching'],
  ['safety note', 'Egg allergy.'],
])('shows the %s', async (fieldName, expectedText) => {
  await openPractice();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('sends a done completion with the selected level', async () => {
  const server = await openPractice();

  await pressControl('radio', 'Looked or smelled');
  await pressButton('Done');

  await waitFor(() =>
    expect(server.db.completions).toMatchObject([{ state: 'done', levelReached: 2 }]),
  );
});

it('requires a level for a done completion', async () => {
  await openPractice();

  await pressButton('Done');

  expect(await screen.findByText('Choose what happened, or tap "Not today".')).toBeOnTheScreen();
});

it('sends a skipped completion without the selected level', async () => {
  const server = await openPractice();

  await pressControl('radio', 'Touched');
  await pressButton('Not today');

  await waitFor(() =>
    expect(server.db.completions).toMatchObject([{ state: 'skipped', levelReached: null }]),
  );
});

it('restores the level of an existing completion', async () => {
  await openPractice({ levelReached: 0 });

  expect(screen.getByRole('radio', { name: "Didn't interact" })).toBeChecked();
});

it('deletes the completion on undo', async () => {
  const server = await openPractice({ levelReached: 3 });

  await pressButton('Undo');

  await waitFor(() => expect(listRequests(server, 'DELETE /completions/{id}')).toHaveLength(1));
});
