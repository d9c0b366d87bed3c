import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../support/interactions';
import { createPlanFixture, createPlanTemplate, findSavedDraft } from '../../support/planFactories';
import {
  renderPlanEditor,
  selectPlanMenuItem,
  waitUntilSaved,
} from '../../support/renderPlanEditor';
import { dropResponses } from '../../support/serverFaults';

async function renderTemplateForm(fixture) {
  await renderPlanEditor(fixture);
  await selectPlanMenuItem('Save as a template');
  await fillField('Template name', 'First weeks');
}

async function renderTemplate(fixture, templateFields) {
  createPlanTemplate(fixture, { name: 'First weeks', ...templateFields });
  await renderPlanEditor(fixture);
  await selectPlanMenuItem('Start from a template');
  await pressButton(/^First weeks/);
}

it("saves the edited text, and leaves the patient's plan unchanged", async () => {
  const fixture = createPlanFixture();
  await renderTemplateForm(fixture);

  await fillField('Mealtime routine', 'Dinner at six');
  await pressButton('Save template');
  await screen.findByText('Template saved');

  expect(fixture.server.db.planTemplates).toMatchObject([
    { name: 'First weeks', routineText: 'Dinner at six', steps: [{ foodName: 'Carrot' }] },
  ]);
  expect(findSavedDraft(fixture)).toBeNull();
});

it('replaces the template of an attempt whose response was lost', async () => {
  const fixture = createPlanFixture();
  const endFault = dropResponses(fixture.server, 'POST /plan-templates');
  await renderTemplateForm(fixture);
  await pressButton('Save template');
  await screen.findByText('Check your connection and try again.');
  endFault();

  await fillField('Mealtime routine', 'Dinner at six');
  await pressButton('Save template');
  await screen.findByText('Template saved');

  expect(fixture.server.db.planTemplates).toMatchObject([{ routineText: 'Dinner at six' }]);
});

it('replaces the draft with a template after confirmation', async () => {
  const foods = [{ name: 'Crackers', category: 'safe', targetLevel: 5, chainFromName: null }];
  await renderTemplate(createPlanFixture(), { foods });

  await pressButton('Use this template');
  await pressButton('Replace draft');
  await waitUntilSaved();

  expect(screen.getByText('Crackers')).toBeOnTheScreen();
  expect(screen.queryByText('Carrot')).toBeNull();
});

it('deletes a template after confirmation', async () => {
  await renderTemplate(createPlanFixture());

  await pressButton('Delete template');
  await pressButton('Delete');

  expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
});
