export async function submitInviteCode(page, code, subjectLabel) {
  await page.getByLabel('Invite code').fill(code);
  await page.getByRole('radio', { name: subjectLabel }).click();
  await page.getByRole('button', { name: 'Connect' }).click();
}

export async function selectFoodLevel(page, foodName, levelLabel) {
  await page.getByRole('checkbox', { name: foodName, exact: true }).click();
  await page.getByRole('radiogroup', { name: foodName }).getByLabel(levelLabel).click();
}

/** Logs a calm meal from Today. `levelLabelsByFood` maps a chip's name to its level's label. */
export async function logMeal(page, levelLabelsByFood) {
  await page.getByRole('button', { name: 'Log meal' }).click();
  for (const [foodName, levelLabel] of Object.entries(levelLabelsByFood)) {
    await selectFoodLevel(page, foodName, levelLabel);
  }
  await page.getByRole('radio', { name: 'Calm', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
}
