import { openPatient } from './clinicianActions.js';

/** Opens the plan editor of an active patient from the caseload. */
export async function openPlanEditor(page, displayName = 'Milo') {
  await openPatient(page, displayName);
  await page.getByRole('button', { name: /^(Edit|Write) plan$/ }).click();
}

export async function selectPlanTab(page, tabLabel) {
  await page.getByRole('radiogroup', { name: 'Part of the plan' }).getByText(tabLabel).click();
}

export async function selectPlanMenuItem(page, label) {
  await page.getByRole('button', { name: 'Plan options' }).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export function getRoutineField(page) {
  return page.getByLabel('Shown to the family every day');
}
