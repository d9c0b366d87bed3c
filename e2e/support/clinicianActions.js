/** Opens a patient from the caseload's `statusLabel` segment. */
export async function openPatient(page, displayName, statusLabel = 'Active') {
  await page.getByRole('radio', { name: statusLabel, exact: true }).click();
  await page.getByRole('button', { name: new RegExp(`^${displayName}, `) }).click();
}

export async function selectPatientAction(page, actionLabel) {
  await page.getByRole('button', { name: 'Patient options' }).click();
  await page.getByRole('dialog').getByRole('button', { name: actionLabel }).click();
}

/** Removes a member or clinician on the "Family and care team" screen. */
export async function removePerson(page, name) {
  await page.getByRole('button', { name: `Remove ${name}` }).click();
  await page.getByRole('button', { name: 'Remove access' }).click();
}
