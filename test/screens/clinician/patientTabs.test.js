import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import {
  createActiveProfile,
  createClinician,
  createDiaryEntry,
  createFamilyUser,
} from '../../support/factories';
import { pressButton, pressControl } from '../../support/interactions';
import { createFoodProgress, createWeek } from '../../support/progressFactories';
import { renderApp } from '../../support/renderApp';
import { createTestServer, listRequests } from '../../support/testServer';

/** The patient's first member is named Sam, and the second has no name. */
function createPatientFixture() {
  const server = createTestServer();
  const user = createClinician(server);
  const members = [
    createFamilyUser(server, { name: 'Sam' }),
    createFamilyUser(server, { email: 'alex@example.org' }),
  ];
  return { server, user, profile: createActiveProfile(server, { clinicians: [user], members }) };
}

async function openPatientTab({ server, user }, tabLabel) {
  await renderApp({ server, user });
  await pressButton(/^Maya, /);
  await pressControl('radio', tabLabel);
}

it("leaves the latest week's end date to the server, which knows the family's time zone", async () => {
  const fixture = createPatientFixture();

  await openPatientTab(fixture, 'Week');
  await screen.findByText('Best level each day');

  expect(listRequests(fixture.server, 'GET /week')[0].query).toEqual({
    profileId: fixture.profile.id,
  });
});

it('distinguishes level 0 from a day without an offer in the grid', async () => {
  const { server, user, profile } = createPatientFixture();
  const dailyMaxLevels = [0, null, null, null, null, null, 3];
  const food = {
    foodId: randomUUID(),
    name: 'Carrot',
    category: null,
    targetLevel: null,
    dailyMaxLevels,
  };
  createWeek(server, { profile, foodLevels: [food] });

  await openPatientTab({ server, user }, 'Week');

  const row = await screen.findByLabelText(/^Carrot\. \w+: didn't interact\. \w+: nothing logged/);
  expect(row).toHaveTextContent('Carrot03');
});

it("shows each author's own average stress", async () => {
  const { server, user, profile } = createPatientFixture();
  const diaryAuthors = profile.members.map(({ id, name }, index) => ({
    authorId: id,
    authorName: name,
    average: index + 1,
    entryCount: 7,
    dailyScores: Array(7).fill(index + 1),
  }));
  createWeek(server, { profile, diaryAuthors });

  await openPatientTab({ server, user }, 'Week');

  expect(await screen.findByText('Average 1.0 over 7 days')).toBeOnTheScreen();
  expect(screen.getByText('Average 2.0 over 7 days')).toBeOnTheScreen();
});

it('attributes each diary entry, by email address when the author has no name', async () => {
  const { server, user, profile } = createPatientFixture();
  createDiaryEntry(server, { profile, author: profile.members[0], score: 2 });
  createDiaryEntry(server, { profile, author: profile.members[1], score: 5 });

  await openPatientTab({ server, user }, 'Diary');

  expect(await screen.findByText('Stress 2 of 5 · Sam')).toBeOnTheScreen();
  expect(screen.getByText('Stress 5 of 5 · alex@example.org')).toBeOnTheScreen();
});

it('shows the target level of an explore food, but not of a safe food', async () => {
  const { server, user, profile } = createPatientFixture();
  createFoodProgress(server, { profile, name: 'Carrot', targetLevel: 3 });
  createFoodProgress(server, { profile, name: 'Pasta', category: 'safe', targetLevel: 5 });

  await openPatientTab({ server, user }, 'Foods');

  expect(await screen.findByText(/^Target/)).toHaveTextContent('Target: touched');
});
