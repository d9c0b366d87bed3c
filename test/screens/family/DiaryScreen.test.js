import { act, screen, waitFor } from '@testing-library/react-native';

import { createDiaryEntry } from '../../support/factories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { delayResponses, failRequests } from '../../support/serverFaults';
import { createFamilyFixture } from '../../support/testServer';

async function openDiary({ server, user }) {
  await renderApp({ server, user });
  await screen.findByText('Logged today');
  await pressButton('Diary');
}

/** Opens the form while a stored entry is still loading. `finishLoading()` delivers that entry. */
async function openDiaryBeforeLoad() {
  const { server, user, profile } = createFamilyFixture();
  createDiaryEntry(server, { profile, score: 4, note: 'From my tablet' });
  const releaseResponses = delayResponses(server, 'GET /today');
  await renderApp({ server, user });
  await pressButton('Diary');
  return { server, finishLoading: () => act(async () => releaseResponses()) };
}

it('sends the score, the tags and the trimmed note', async () => {
  const fixture = createFamilyFixture();
  await openDiary(fixture);

  await pressControl('radio', 'A little stressful');
  await pressControl('checkbox', 'Tired');
  await fillField('Note (optional)', ' Stayed seated ');
  await pressButton('Save');

  await waitFor(() =>
    expect(fixture.server.db.diaryEntries).toMatchObject([
      { score: 2, tags: ['Tired'], note: 'Stayed seated' },
    ]),
  );
});

it('names the profile and the readers', async () => {
  await openDiary(createFamilyFixture());

  expect(await screen.findByText(/^For Maya · /)).toBeOnTheScreen();
  expect(screen.getByText('Only you and your care team can read this.')).toBeOnTheScreen();
});

it('disables the other tags when three are selected', async () => {
  await openDiary(createFamilyFixture());

  for (const tag of ['Tired', 'Rushed', 'Hopeful']) {
    await pressControl('checkbox', tag);
  }

  expect(screen.getByRole('checkbox', { name: 'Worried' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'Tired' })).toBeEnabled();
});

it("edits the day's stored entry", async () => {
  const fixture = createFamilyFixture();
  createDiaryEntry(fixture.server, {
    profile: fixture.profile,
    score: 4,
    tags: ['Tired'],
    note: 'Long day',
  });
  await openDiary(fixture);

  await pressControl('radio', 'Not stressful');
  await pressButton('Save changes');

  await waitFor(() =>
    expect(fixture.server.db.diaryEntries).toMatchObject([
      { score: 1, tags: ['Tired'], note: 'Long day' },
    ]),
  );
});

it('shows why an entry was rejected', async () => {
  const fixture = createFamilyFixture();
  failRequests(fixture.server, 'PUT /diary/{date}', { status: 422, code: 'date_in_future' });
  await openDiary(fixture);
  await pressControl('radio', 'Very stressful');
  await pressButton('Save');

  await pressButton('Not sent');

  expect(await screen.findByText(/^Not sent\. The date is in the future/)).toBeOnTheScreen();
});

it('saves offline without a dialog although the day has not loaded', async () => {
  const { server, user } = createFamilyFixture();
  failRequests(server, 'GET /today', { status: 500, code: 'internal_error' });
  const app = await renderApp({ server, user });
  await pressButton('Diary');
  await app.goOffline();
  await screen.findByText(/^If you already wrote today on another phone/);

  await pressControl('radio', 'Not stressful');
  await pressButton('Save');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

describe('before the stored entry has loaded', () => {
  it('fills an unchanged form when the entry arrives', async () => {
    const { finishLoading } = await openDiaryBeforeLoad();

    await finishLoading();

    expect(await screen.findByDisplayValue('From my tablet')).toBeOnTheScreen();
  });

  it('asks before it saves', async () => {
    const { server } = await openDiaryBeforeLoad();

    await pressControl('radio', 'Not stressful');
    await pressButton('Save');

    expect(await screen.findByText(/We couldn't check your diary/)).toBeOnTheScreen();
    expect(server.db.diaryEntries).toMatchObject([{ score: 4 }]);
  });

  it('quotes an entry that arrived after the first change', async () => {
    const { server, finishLoading } = await openDiaryBeforeLoad();
    await pressControl('radio', 'Not stressful');
    await finishLoading();

    await pressButton('Save changes');

    expect(await screen.findByText(/Quite stressful · From my tablet/)).toBeOnTheScreen();
    expect(server.db.diaryEntries).toMatchObject([{ score: 4 }]);
  });

  it('replaces the entry after a confirmation', async () => {
    const { server, finishLoading } = await openDiaryBeforeLoad();
    await pressControl('radio', 'Not stressful');
    await finishLoading();
    await pressButton('Save changes');

    await pressButton('Replace it');

    await waitFor(() => expect(server.db.diaryEntries).toMatchObject([{ score: 1, note: null }]));
  });
});
