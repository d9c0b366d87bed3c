/** Opens the Profile tab, then presses the buttons named `buttonNames` in order. */
export async function openSettings(page, ...buttonNames) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  for (const name of buttonNames) {
    await page.getByRole('button', { name }).click();
  }
}

export function openSecuritySettings(page, rowName) {
  return openSettings(page, 'Privacy and security', rowName);
}

export function deleteAccount(page) {
  return openSettings(page, 'Delete account', 'Delete my account', 'Delete permanently');
}

/** Submits the password form of an account that has no password yet. */
export async function submitFirstPassword(page, password) {
  await openSecuritySettings(page, 'Set a password');
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Save' }).click();
}
