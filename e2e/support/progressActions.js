import { openPatient } from './clinicianActions.js';

export function openDiary(page) {
  return page.getByRole('button', { name: 'Diary', exact: true }).click();
}

/** Saves a diary entry from Today, with the score of `scoreLabel`. */
export async function saveDiaryEntry(page, scoreLabel) {
  await openDiary(page);
  await page.getByRole('radio', { name: scoreLabel }).click();
  const saveButton = page.getByRole('button', { name: 'Save' });
  await saveButton.click();
  await saveButton.waitFor({ state: 'hidden' });
}

export function openWeek(page) {
  return page.getByRole('tab', { name: 'Week' }).click();
}

export function openHistory(page) {
  return page.getByRole('button', { name: 'History' }).click();
}

export async function openFoods(page) {
  await openWeek(page);
  await page.getByRole('button', { name: 'How far each food has come' }).click();
}

export async function openFood(page, foodName) {
  await openFoods(page);
  await page.getByRole('button', { name: new RegExp(`^${foodName} .*offered`) }).click();
}

export async function openPatientTab(page, displayName, tabLabel) {
  await openPatient(page, displayName);
  await page.getByRole('radio', { name: tabLabel }).click();
}
