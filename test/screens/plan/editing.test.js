import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { createPlan } from '../../support/factories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { createDraft, createPlanFixture, findSavedDraft } from '../../support/planFactories';
import { createFoodProgress } from '../../support/progressFactories';
import { fillRoutineText, renderPlanEditor, waitUntilSaved } from '../../support/renderPlanEditor';
import { delayResponses, failRequests } from '../../support/serverFaults';

describe('foods', () => {
  it('shows the best recent level of a food', async () => {
    const fixture = createPlanFixture();
    const { server, profile } = fixture;
    createFoodProgress(server, { profile, name: 'Carrot', bestRecentLevel: 0 });

    await renderPlanEditor(fixture);

    expect(await screen.findByText("Recent best: didn't interact")).toBeOnTheScreen();
  });

  it('mounts only the first rows of a plan with 200 foods', async () => {
    const fixture = createPlanFixture();
    fixture.plan.status = 'superseded';
    const foods = Array.from({ length: 200 }, (_, index) => ({ name: `Food ${index}` }));
    createPlan(fixture.server, { profile: fixture.profile, foods });

    await renderPlanEditor(fixture);

    expect(screen.getAllByText(/^Food \d+$/)).toHaveLength(10);
  });

  it('adds a food that the family logged under its existing id', async () => {
    const fixture = createPlanFixture();
    const { server, profile } = fixture;
    const { foodId } = createFoodProgress(server, { profile, name: 'Banana', offerCount: 2 });
    await renderPlanEditor(fixture);

    await pressButton('Add Banana to the plan');
    await pressControl('radio', 'Tasted');
    await pressButton('Add to plan');
    await waitUntilSaved();

    expect(findSavedDraft(fixture).foods[1]).toMatchObject({ foodId, targetLevel: 5 });
  });

  it('rejects a name that matches another food of the plan', async () => {
    await renderPlanEditor(createPlanFixture());
    await pressButton('Add a safe food');

    await fillField('Food name', ' cárrot ');
    await pressButton('Add to plan');

    expect(await screen.findByText('This food is already in the plan.')).toBeOnTheScreen();
  });

  it('renames a food without a change to publish', async () => {
    const fixture = createPlanFixture();
    await renderPlanEditor(fixture);
    await pressButton(/^Carrot/);

    await fillField('Food name', 'Baby carrot');
    await pressButton('Done');

    expect(await screen.findByText('Baby carrot')).toBeOnTheScreen();
    expect(screen.getByText('No changes to publish')).toBeOnTheScreen();
    expect(fixture.server.db.foods).toMatchObject([{ name: 'Baby carrot' }]);
  });

  it('reports food_name_taken at the name field', async () => {
    const fixture = createPlanFixture();
    failRequests(fixture.server, 'PATCH /foods/{id}', { status: 409, code: 'food_name_taken' });
    await renderPlanEditor(fixture);
    await pressButton(/^Carrot/);

    await fillField('Food name', 'Banana');
    await pressButton('Done');

    expect(await screen.findByText(/already has this name/)).toBeOnTheScreen();
  });

  it('stays in the editor when a request completes after its form was closed', async () => {
    const fixture = createPlanFixture();
    const releaseResponses = delayResponses(fixture.server, 'POST /foods');
    await renderPlanEditor(fixture);
    await pressButton('Add a safe food');
    await fillField('Food name', 'Pear');
    await pressButton('Add to plan');
    await pressButton('Close');

    await act(async () => releaseResponses());
    await waitUntilSaved();

    expect(screen.getByText('Pear')).toBeOnTheScreen();
  });

  it('marks a practice step whose food was removed', async () => {
    await renderPlanEditor(createPlanFixture());
    await pressButton(/^Carrot/);
    await pressControl('radio', 'Tasted');

    await pressButton('Remove from plan');
    await pressButton('Remove');
    await pressControl('radio', 'Steps');

    expect(screen.getByText('Choose a food for this step.')).toBeOnTheScreen();
  });
});

describe('steps', () => {
  async function renderStepsTab(fixture) {
    await renderPlanEditor(fixture);
    await pressControl('radio', 'Steps');
  }

  it('keeps the seriesId of an edited step, and tags it as changed', async () => {
    const fixture = createPlanFixture();
    const { seriesId } = fixture.plan.steps[0];
    await renderStepsTab(fixture);

    await pressButton(/^Build a tower/);
    await pressControl('checkbox', 'Tuesday');
    await pressButton('Done');
    await waitUntilSaved();

    expect(findSavedDraft(fixture).steps).toMatchObject([{ seriesId, weekdays: [1, 2, 3] }]);
    expect(screen.getByText('Changed')).toBeOnTheScreen();
  });

  it('gives a duplicate its own seriesId, and tags it as new', async () => {
    const fixture = createPlanFixture();
    await renderStepsTab(fixture);

    await pressButton('Options for Build a tower');
    await pressButton('Duplicate');
    await waitUntilSaved();

    expect(new Set(findSavedDraft(fixture).steps.map((step) => step.seriesId)).size).toBe(2);
    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  it('saves the new order of a moved step', async () => {
    const fixture = createPlanFixture();
    const [step] = fixture.plan.steps;
    createDraft(fixture, { steps: [step, { ...step, seriesId: randomUUID(), title: 'Kisses' }] });
    await renderStepsTab(fixture);

    await pressButton('Options for Kisses');
    await pressButton('Move up');
    await waitUntilSaved();

    expect(findSavedDraft(fixture).steps).toMatchObject([
      { title: 'Kisses' },
      { title: 'Build a tower' },
    ]);
  });

  it('removes a step after confirmation', async () => {
    const fixture = createPlanFixture();
    await renderStepsTab(fixture);

    await pressButton('Options for Build a tower');
    await pressButton('Remove');
    await pressButton('Remove step');
    await waitUntilSaved();

    expect(findSavedDraft(fixture).steps).toEqual([]);
  });

  it('selects a food that is added from the step form', async () => {
    await renderStepsTab(createPlanFixture());
    await pressButton('Add a practice step');
    await pressButton('Food: Choose a food');

    await pressButton('Add a new food');
    await fillField('Food name', 'Pear');
    await pressControl('radio', 'Touched');
    await pressButton('Add to plan');

    expect(await screen.findByLabelText('Food: Pear')).toBeOnTheScreen();
  });
});

describe('unsaved changes', () => {
  it('keeps offline text and saves it on reconnect', async () => {
    const fixture = createPlanFixture();
    const app = await renderPlanEditor(fixture);
    await app.goOffline();
    await fillRoutineText('Dinner at five');
    await screen.findByText('Draft of version 2 · not saved');

    await app.goOnline();
    await waitUntilSaved();

    expect(findSavedDraft(fixture).routineText).toBe('Dinner at five');
  });

  it('saves the text that an expired session interrupted, after the next sign-in', async () => {
    const fixture = createPlanFixture();
    const { server, user } = fixture;
    await renderPlanEditor(fixture);
    const stopFailing = failRequests(server, 'PUT /plans/draft', {
      status: 401,
      code: 'unauthenticated',
    });
    await fillRoutineText('Dinner at five');
    await pressButton('Email me a sign-in link');
    await screen.findByLabelText('Sign-in code');
    stopFailing();

    await fillField('Sign-in code', server.db.signInCodesByEmail.get(user.email));
    await pressButton(/^Maya,/);
    await pressButton('Edit plan');
    await waitUntilSaved();

    expect(findSavedDraft(fixture).routineText).toBe('Dinner at five');
  });

  it('does not restore text that the clinician discarded', async () => {
    const app = await renderPlanEditor(createPlanFixture());
    await app.goOffline();
    await fillRoutineText('Dinner at five');
    await pressButton('Back');
    await pressButton('Leave');

    await pressButton('Edit plan');

    expect(await screen.findByText('Version 1 is active')).toBeOnTheScreen();
  });

  it('saves before the editor closes', async () => {
    const fixture = createPlanFixture();
    await renderPlanEditor(fixture);
    await fillRoutineText('Dinner at five');

    await pressButton('Back');

    expect(await screen.findByText('Edit plan')).toBeOnTheScreen();
    expect(findSavedDraft(fixture).routineText).toBe('Dinner at five');
  });

  it('closes only after confirmation when the save is not possible', async () => {
    const app = await renderPlanEditor(createPlanFixture());
    await app.goOffline();
    await fillRoutineText('Dinner at five');

    await pressButton('Back');
    await pressButton('Leave');

    expect(await screen.findByText('Edit plan')).toBeOnTheScreen();
  });
});
