import { screen } from '@testing-library/react-native';

import { createPlan } from '../../support/factories';
import { pressButton, pressControl } from '../../support/interactions';
import { createDraft, createPlanFixture, findSavedDraft } from '../../support/planFactories';
import { renderApp } from '../../support/renderApp';
import {
  fillRoutineText,
  renderPlanEditor,
  selectPlanMenuItem,
  waitUntilSaved,
} from '../../support/renderPlanEditor';

describe('preview', () => {
  it.each([
    ['Wednesday', 'Build a tower'],
    ['Thursday', 'No steps on this day'],
  ])('on %s shows "%s"', async (weekday, expectedText) => {
    await renderPlanEditor(createPlanFixture());
    await pressButton('Preview as the family');

    await pressControl('radio', weekday);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('review', () => {
  async function renderReview(fixture, draftFields) {
    createDraft(fixture, draftFields);
    await renderPlanEditor(fixture);
    await pressButton('Review 1 change and publish');
  }

  it('publishes after a problem is corrected in the form that it opens', async () => {
    const fixture = createPlanFixture();
    await renderReview(fixture, { steps: [{ ...fixture.plan.steps[0], weekdays: [] }] });

    await pressButton(/Choose at least one day/);
    await pressControl('checkbox', 'Friday');
    await pressButton('Done');
    await pressButton('Publish version 2');

    expect(await screen.findByText('Child · plan version 2')).toBeOnTheScreen();
  });

  it('lists the problems of a 422', async () => {
    const fixture = createPlanFixture();
    const problems = [
      { code: 'chain_cycle', foodId: fixture.plan.foods[0].foodId, seriesId: null },
    ];
    const response = { status: 422, body: { error: { code: 'plan_invalid', problems } } };
    fixture.server.overrideRoute('POST /plans/publish', () => response);
    await renderReview(fixture, { routineText: 'Dinner at five' });

    await pressButton('Publish version 2');

    expect(await screen.findByText(/Its chain leads back to itself/)).toBeOnTheScreen();
  });

  it("shows a colleague's newer draft instead of publishing it", async () => {
    const fixture = createPlanFixture();
    await renderReview(fixture, { routineText: 'Dinner at five' });
    createDraft(fixture, { routineText: 'Dinner at seven' });

    await pressButton('Publish version 2');

    expect(await screen.findByText(/^A colleague changed this plan/)).toBeOnTheScreen();
    expect(screen.getByText('Dinner at seven')).toBeOnTheScreen();
  });
});

describe('conflict', () => {
  it('saves the selected version', async () => {
    const fixture = createPlanFixture();
    await renderPlanEditor(fixture);
    createDraft(fixture, { routineText: 'Dinner at seven' });
    await fillRoutineText('Dinner at five');

    await pressButton(/Choose what to keep/);
    await pressControl('radio', /^Yours/);
    await pressButton('Keep these');
    await waitUntilSaved();

    expect(findSavedDraft(fixture).routineText).toBe('Dinner at five');
  });
});

describe('versions', () => {
  it('returns to the active plan when the draft is discarded', async () => {
    const fixture = createPlanFixture();
    createDraft(fixture, { foods: [], steps: [] });
    await renderPlanEditor(fixture);

    await selectPlanMenuItem('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByText('Carrot')).toBeOnTheScreen();
    expect(findSavedDraft(fixture)).toBeNull();
  });

  it('shows the content of a superseded version', async () => {
    const fixture = createPlanFixture();
    fixture.plan.status = 'superseded';
    createPlan(fixture.server, { profile: fixture.profile, version: 2, revision: 2 });
    await renderPlanEditor(fixture);

    await selectPlanMenuItem('Published versions');
    await pressButton(/^Version 1/);

    expect(await screen.findByText('Maya eats at six')).toBeOnTheScreen();
  });

  it("shows an archived profile's plan without edit controls", async () => {
    await renderApp(createPlanFixture({ status: 'archived' }));
    await pressControl('radio', 'Archived');
    await pressButton(/^Maya,/);

    await pressButton('Patient options');
    await pressButton('View plan');

    expect(await screen.findByText('Build a tower')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add|Carrot|tower|publish$/ })).toBeNull();
  });
});
