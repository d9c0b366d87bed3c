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

/** Creates a child's profile from the caseload, which opens its patient detail. */
export async function addPatient(page, displayName) {
  await page.getByRole('button', { name: 'Add patient' }).click();
  await page.getByLabel('Name').fill(displayName);
  await page.getByRole('radio', { name: 'Child' }).click();
  await page.getByRole('button', { name: 'Create patient' }).click();
}

/** Creates an invite from the detail of a patient without members, and returns its code. */
export async function issueInviteCode(page) {
  await page.getByRole('button', { name: 'Share an invite code' }).click();
  await page.getByRole('button', { name: 'Create a code' }).click();
  return page.getByText(/^\w{4}-\w{4}$/).textContent();
}
