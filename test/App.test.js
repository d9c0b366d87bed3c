import { screen } from '@testing-library/react-native';

import { createPlan } from './support/factories';
import { renderApp } from './support/renderApp';
import { createFamilyFixture } from './support/testServer';

it("opens on the profile's Today for a signed-in family", async () => {
  const { server, user } = createFamilyFixture({ displayName: 'Maya' });

  await renderApp({ server, user });

  expect(await screen.findByText('Today with Maya')).toBeOnTheScreen();
});

it("shows Today's steps after a cold start with no network", async () => {
  const { server, user, profile } = createFamilyFixture();
  createPlan(server, { profile, steps: [{ title: 'Set the table' }] });
  const app = await renderApp({ server, user });
  await screen.findByText('Set the table');
  await app.goOffline();

  await app.restartApp();

  expect(await screen.findByText('Set the table')).toBeOnTheScreen();
});
