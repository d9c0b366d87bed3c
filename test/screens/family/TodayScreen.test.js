import { screen, waitFor } from '@testing-library/react-native';

import { DayStepRow } from '../../../src/components/today/DayStepRow';
import { shiftDate } from '../../../src/utils/calendarDates';
import { getDeviceDate } from '../../../src/utils/deviceTime';
import {
  createActiveProfile,
  createCompletion,
  createFamilyUser,
  createMealLog,
  createPlan,
} from '../../support/factories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { failRequests } from '../../support/serverFaults';
import { createFamilyFixture } from '../../support/testServer';

jest.mock('../../../src/components/today/DayStepRow', () => ({
  DayStepRow: jest.fn(jest.requireActual('../../../src/components/today/DayStepRow').DayStepRow),
}));

const STEP_TITLE = 'Set the table';

function createFixtureWithStep() {
  const fixture = createFamilyFixture();
  const plan = createPlan(fixture.server, {
    profile: fixture.profile,
    steps: [{ title: STEP_TITLE }],
  });
  return { ...fixture, step: plan.steps[0] };
}

it('says that the plan is being prepared when none is active', async () => {
  await renderApp(createFamilyFixture());

  expect(await screen.findByText('Your care team is preparing your plan')).toBeOnTheScreen();
});

it('shows the emergency notice', async () => {
  await renderApp(createFamilyFixture());

  expect(
    await screen.findByText('Not for emergencies. Call emergency services or your provider.'),
  ).toBeOnTheScreen();
});

it('shows the safety note', async () => {
  await renderApp(createFamilyFixture({ safetyNote: 'Egg allergy.' }));

  expect(await screen.findByLabelText('Safety note: Egg allergy.')).toBeOnTheScreen();
});

it('renders no other step when one is ticked', async () => {
  const { server, user, profile } = createFamilyFixture();
  createPlan(server, { profile, steps: [{ title: STEP_TITLE }, { title: 'Wash hands' }] });
  await renderApp({ server, user });
  await screen.findByText('Wash hands');
  DayStepRow.mockClear();

  await pressControl('checkbox', new RegExp(STEP_TITLE));
  await screen.findByRole('checkbox', { checked: true });

  const renderedTitles = DayStepRow.mock.calls.map(([{ step }]) => step.title);
  expect(new Set(renderedTitles)).toEqual(new Set(['Set the table']));
});

it('orders the sections by step kind', async () => {
  const { server, user, profile } = createFamilyFixture();
  const steps = ['note', 'practice', 'safe', 'routine'].map((kind) => ({
    kind,
    title: `A ${kind} step`,
    foodName: 'Carrot',
  }));
  createPlan(server, { profile, foods: [{ name: 'Carrot' }], steps });

  await renderApp({ server, user });

  const headings = await screen.findAllByText(/^(Routine|Safe foods|Practice|Notes)$/);
  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Routine',
    'Safe foods',
    'Practice',
    'Notes',
  ]);
});

it('shows the routine text of a plan without routine steps', async () => {
  const { server, user, profile } = createFamilyFixture();
  createPlan(server, { profile, routineText: 'Dinner at six.' });

  await renderApp({ server, user });

  expect(await screen.findByText('Dinner at six.')).toBeOnTheScreen();
});

it('sends a done completion when a step is checked', async () => {
  const { server, user, step } = createFixtureWithStep();
  await renderApp({ server, user });

  await pressControl('checkbox', STEP_TITLE);

  await waitFor(() =>
    expect(server.db.completions).toMatchObject([{ stepId: step.id, state: 'done' }]),
  );
});

it('marks a step that was checked offline as pending', async () => {
  const app = await renderApp(createFixtureWithStep());
  await screen.findByText(STEP_TITLE);
  await app.goOffline();

  await pressControl('checkbox', STEP_TITLE);

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it("unchecks the user's own done step", async () => {
  const { server, user, profile, step } = createFixtureWithStep();
  createCompletion(server, { profile, step });
  await renderApp({ server, user });

  await pressControl('checkbox', STEP_TITLE);

  expect(
    await screen.findByRole('checkbox', { name: STEP_TITLE, checked: false }),
  ).toBeOnTheScreen();
});

it("leaves another member's done step checked", async () => {
  const { server, user, profile, step } = createFixtureWithStep();
  createCompletion(server, { profile, step, author: createFamilyUser(server, { name: 'Sam' }) });
  await renderApp({ server, user });

  await pressControl('checkbox', STEP_TITLE);
  await screen.findByText('This was already marked done by Sam.');

  expect(screen.getByRole('checkbox', { name: STEP_TITLE })).toBeChecked();
});

it("opens another member's meal without a save button", async () => {
  const { server, user, profile } = createFamilyFixture();
  createMealLog(server, { profile, author: createFamilyUser(server, { name: 'Sam' }) });
  await renderApp({ server, user });

  await pressButton('Lunch');
  await screen.findByText('Logged by Sam');

  expect(screen.queryByRole('button', { name: /Save/ })).toBeNull();
});

it("switches to a sibling's profile", async () => {
  const { server, user } = createFamilyFixture();
  createActiveProfile(server, { members: [user], displayName: 'Theo' });
  await renderApp({ server, user });

  await pressButton('Switch profile');
  await pressControl('radio', 'Theo');

  expect(await screen.findByText('Today with Theo')).toBeOnTheScreen();
});

it('shows the steps of a sibling who is first selected offline', async () => {
  const { server, user } = createFamilyFixture();
  const sibling = createActiveProfile(server, { members: [user], displayName: 'Theo' });
  createPlan(server, { profile: sibling, steps: [{ title: STEP_TITLE }] });
  const app = await renderApp({ server, user });
  await screen.findByText('Logged today');
  await app.goOffline();

  await pressButton('Switch profile');
  await pressControl('radio', 'Theo');

  expect(await screen.findByText(STEP_TITLE)).toBeOnTheScreen();
});

it("names the profile on another member's meal when there are siblings", async () => {
  const { server, user, profile } = createFamilyFixture();
  createActiveProfile(server, { members: [user], displayName: 'Theo' });
  createMealLog(server, { profile, author: createFamilyUser(server) });
  await renderApp({ server, user });

  await pressButton('Lunch');

  expect(await screen.findByText(/^For Maya · /)).toBeOnTheScreen();
});

it('lists a pending meal although no day has ever loaded', async () => {
  const { server, user } = createFamilyFixture();
  failRequests(server, 'GET /today', { status: 500, code: 'internal_error' });
  const app = await renderApp({ server, user });
  await pressButton('Log meal');
  await app.goOffline();

  await pressButton('Add a food');
  await fillField('Another food', 'Peas');
  await pressButton('Add');
  await pressControl('radio', 'Touched');
  await pressControl('radio', 'Calm');
  await pressButton('Save');

  expect(await screen.findByText('Peas · touched')).toBeOnTheScreen();
});

it('loads the steps on a retry after an error', async () => {
  const { server, user } = createFixtureWithStep();
  const endFault = failRequests(server, 'GET /today', { status: 500, code: 'internal_error' });
  await renderApp({ server, user });
  await screen.findByText("We couldn't load today's steps");
  endFault();

  await pressButton('Try again');

  expect(await screen.findByText(STEP_TITLE)).toBeOnTheScreen();
});

it("records a step of an earlier day with that day's date", async () => {
  const { server, user } = createFixtureWithStep();
  const yesterday = shiftDate(getDeviceDate(), -1);
  await renderApp({ server, user });

  await pressButton('Add to an earlier day');
  await pressControl('checkbox', STEP_TITLE);

  await waitFor(() => expect(server.db.completions).toMatchObject([{ date: yesterday }]));
});
