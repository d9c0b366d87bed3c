import { screen, waitFor } from '@testing-library/react-native';

import { buildEmptyWeek } from '../../../dev/inMemoryServer/routes/week';
import { shiftDate } from '../../../src/utils/calendarDates';
import { getDeviceDate } from '../../../src/utils/deviceTime';
import {
  createActiveProfile,
  createCompletion,
  createFamilyUser,
  createMealLog,
  createPlan,
} from '../../support/factories';
import { fillField, pickDateTime, pressButton, pressControl } from '../../support/interactions';
import { createFoodProgress, createWeek } from '../../support/progressFactories';
import { renderApp } from '../../support/renderApp';
import { createFamilyFixture } from '../../support/testServer';

function getEarlierDate(daysAgo) {
  return shiftDate(getDeviceDate(), -daysAgo);
}

async function openWeek({ server, user }) {
  const app = await renderApp({ server, user });
  await pressControl('tab', 'Week');
  return app;
}

describe('Week', () => {
  it('shows a dash when no practice was scheduled', async () => {
    await openWeek(createFamilyFixture());

    expect(await screen.findByLabelText('Practice: none')).toHaveTextContent('—Practice');
  });

  it.each([
    [3.7, 'Calmer mealtimes', 'Up from 3.1'],
    [2, 'Mealtime calm', 'Week before: 3.1'],
  ])('titles a calmness of %p after 3.1 as %p', async (average, expectedTitle, expectedTag) => {
    const { server, user, profile } = createFamilyFixture();
    createWeek(server, { profile, calmness: { average, previousAverage: 3.1 } });

    await openWeek({ server, user });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedTag)).toBeOnTheScreen();
  });

  it('describes a day without a meal as a gap in the text equivalent of the chart', async () => {
    const { server, user, profile } = createFamilyFixture();
    const week = createWeek(server, { profile, calmness: { average: 3.5, previousAverage: null } });
    week.dailySummaries[0].averageCalmness = 3.5;

    await openWeek({ server, user });

    expect(
      await screen.findByLabelText(/very calm\. \w+: 3\.5\. \w+: nothing logged\./),
    ).toBeOnTheScreen();
  });

  it('loads the previous week', async () => {
    const { server, user, profile } = createFamilyFixture();
    const practice = { doneCount: 1, scheduledCount: 2, percent: 50 };
    createWeek(server, { profile, practice, endDate: getEarlierDate(7) });
    await openWeek({ server, user });

    await pressButton('Previous week');

    expect(await screen.findByText('50%')).toBeOnTheScreen();
  });

  it('loads the week that ends on a picked date', async () => {
    await openWeek(createFamilyFixture());
    await pressButton('Choose a week');

    await pickDateTime(new Date(2026, 2, 10));

    expect(await screen.findByText(/^March 4 – 10/)).toBeOnTheScreen();
  });

  it("switches to a sibling's week", async () => {
    const { server, user } = createFamilyFixture();
    const sibling = createActiveProfile(server, { members: [user], displayName: 'Theo' });
    createWeek(server, {
      profile: sibling,
      practice: { doneCount: 1, scheduledCount: 2, percent: 50 },
    });
    await openWeek({ server, user });

    await pressControl('radio', 'Theo');

    expect(await screen.findByText('50%')).toBeOnTheScreen();
    expect(screen.getByText("Theo's week")).toBeOnTheScreen();
  });

  it.each([0, 1])(
    'says that a pending entry is not counted in a week cached %i days ago',
    async (daysAgo) => {
      const { server, user } = createFamilyFixture();
      server.overrideRoute('GET /week', async (request, runDefaultHandler) => ({
        ...(await runDefaultHandler()),
        body: buildEmptyWeek(getEarlierDate(daysAgo)),
      }));
      const { goOffline } = await openWeek({ server, user });
      await screen.findByText('A quiet week');
      await goOffline();
      await pressControl('tab', 'Today');
      await pressButton('Diary');
      await pressControl('radio', 'Not stressful');
      await pressButton('Save');

      await pressControl('tab', 'Week');

      expect(await screen.findByText("1 entry on this phone isn't counted yet.")).toBeOnTheScreen();
    },
  );
});

describe('History', () => {
  async function openHistoryWithPractice({ daysAgo, isOwn = true }) {
    const { server, user, profile } = createFamilyFixture();
    const [step] = createPlan(server, {
      profile,
      foods: [{ name: 'Carrot' }],
      steps: [
        { kind: 'practice', title: 'Build a tower', foodName: 'Carrot' },
        { title: 'Set the table' },
      ],
    }).steps;
    const author = isOwn ? user : createFamilyUser(server);
    createCompletion(server, {
      profile,
      step,
      author,
      state: 'skipped',
      date: getEarlierDate(daysAgo),
    });
    await renderApp({ server, user });
    await pressButton('History');
    await screen.findByText('Carrot · Not today');
    return server;
  }

  it('edits own practice of six days ago on its own date', async () => {
    const server = await openHistoryWithPractice({ daysAgo: 6 });

    await pressButton('Build a tower');
    await pressControl('radio', 'Tasted');
    await pressButton('Done');

    await waitFor(() =>
      expect(server.db.completions).toMatchObject([{ date: getEarlierDate(6), levelReached: 5 }]),
    );
  });

  it.each([
    ['own practice of seven days ago', { daysAgo: 7 }],
    ["another member's practice", { daysAgo: 1, isOwn: false }],
  ])('does not open %s', async (description, options) => {
    await openHistoryWithPractice(options);

    expect(screen.queryByRole('button', { name: 'Build a tower' })).not.toBeOnTheScreen();
  });

  it('adds a step to a day without entries', async () => {
    const server = await openHistoryWithPractice({ daysAgo: 3 });

    await pressButton('Yesterday');
    await pressControl('checkbox', 'Set the table');

    await waitFor(() =>
      expect(server.db.completions[1]).toMatchObject({ date: getEarlierDate(1) }),
    );
  });

  it('adds a step to the selected day', async () => {
    const server = await openHistoryWithPractice({ daysAgo: 3 });

    await pressButton('Add');
    await pressControl('checkbox', 'Set the table');

    await waitFor(() =>
      expect(server.db.completions[1]).toMatchObject({ date: getEarlierDate(3) }),
    );
  });
});

describe('Foods', () => {
  async function openFoods(fixture) {
    await openWeek(fixture);
    await pressButton('All foods');
  }

  it('filters by name, ignoring case and accents', async () => {
    const { server, user, profile } = createFamilyFixture();
    for (const name of ['Apple', 'Bean', 'Corn', 'Egg', 'Fig', 'Kiwi', 'Pea', 'Purée']) {
      createFoodProgress(server, { profile, name });
    }
    await openFoods({ server, user });

    await fillField('Search foods', ' PUREE');

    expect(screen.getByText('Purée')).toBeOnTheScreen();
    expect(screen.queryByText('Apple')).not.toBeOnTheScreen();
  });

  it('opens the meal of a recent offer', async () => {
    const { server, user, profile } = createFamilyFixture();
    const { id: entryId, date } = createMealLog(server, { profile });
    const offer = {
      source: 'meal',
      entryId,
      date,
      level: 2,
      mealType: 'lunch',
      stepTitle: null,
      note: null,
    };
    createFoodProgress(server, {
      profile,
      name: 'Carrot',
      offerCount: 1,
      bestLevel: 2,
      recentOffers: [offer],
    });
    await openFoods({ server, user });
    await pressButton('Looked or smelled · offered once');

    await pressButton('Today · Lunch');

    expect(await screen.findByText('What was offered')).toBeOnTheScreen();
  });
});
