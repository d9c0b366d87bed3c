import { screen } from '@testing-library/react-native';

import { createActiveProfile, createClinician, createFamilyUser } from '../../support/factories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { failRequests } from '../../support/serverFaults';
import {
  createClinicianFixture,
  createFamilyFixture,
  createTestServer,
  listRequests,
} from '../../support/testServer';

const CURRENT_PASSWORD = 'the current passphrase';
const NEW_PASSWORD = ' a different passphrase ';

async function openProfile(fixture = createFamilyFixture()) {
  const app = await renderApp(fixture);
  await pressControl('tab', 'Profile');
  return { ...fixture, ...app };
}

async function openSecurityRow(name, fixture) {
  const app = await openProfile(fixture);
  await pressButton('Privacy and security');
  await pressButton(name);
  return app;
}

describe('profile', () => {
  it('lists the relationship, the care team and the other caregivers', async () => {
    const server = createTestServer();
    const user = createFamilyUser(server);
    createActiveProfile(server, { members: [user, createFamilyUser(server, { name: 'Alex' })] });

    await openProfile({ server, user });

    expect(await screen.findByText('Someone you care for')).toBeOnTheScreen();
    expect(screen.getByText('Dana Okafor')).toBeOnTheScreen();
    expect(screen.getByText('Alex')).toBeOnTheScreen();
  });

  it('switches to another profile', async () => {
    const fixture = createFamilyFixture();
    createActiveProfile(fixture.server, { members: [fixture.user], displayName: 'Theo' });
    await openProfile(fixture);

    await pressButton('Switch to Theo');

    expect(await screen.findByRole('heading', { name: 'Theo' })).toBeOnTheScreen();
  });

  it('gives the reason that an archived profile is closed', async () => {
    const fixture = createFamilyFixture();
    createActiveProfile(fixture.server, { members: [fixture.user], status: 'archived' });

    await openProfile(fixture);

    expect(await screen.findByText(/^Willow Feeding Clinic has archived it/)).toBeOnTheScreen();
  });
});

describe('account details', () => {
  it('replaces the name invitation with the saved name', async () => {
    await openProfile();
    await pressButton(/^Add your name/);

    await fillField('Name', ' Sam Rivera ');
    await pressButton('Save');

    expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
    expect(screen.queryByText(/^Add your name/)).toBeNull();
  });

  it('keeps the typed name when the save fails offline', async () => {
    const { goOffline } = await openProfile();
    await pressButton(/^Your name/);
    await fillField('Name', 'Sam');
    await goOffline();

    await pressButton('Save');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  it("saves a clinician's title", async () => {
    await openProfile(createClinicianFixture());
    await pressButton(/^Name and title/);

    await fillField('Professional title (optional)', 'Dietitian');
    await pressButton('Save');

    expect(await screen.findByText('Dana Okafor · Dietitian')).toBeOnTheScreen();
  });

  it("saves the clinic's reply hours", async () => {
    await openProfile(createClinicianFixture());
    await pressButton(/^Reply hours/);

    await fillField('When does the clinic reply?', 'Tue and Thu, 8 to 4');
    await pressButton('Save');

    expect(await screen.findByText('Tue and Thu, 8 to 4')).toBeOnTheScreen();
  });
});

describe('password', () => {
  function openPasswordForm() {
    const server = createTestServer();
    const user = createClinician(server, { password: CURRENT_PASSWORD });
    return openSecurityRow('Change password', { server, user });
  }

  async function submitPasswords(currentPassword, password) {
    await fillField('Current password', currentPassword);
    await fillField('New password', password);
    await pressButton('Save');
  }

  async function submitWithoutCurrentPassword() {
    await pressButton('I forgot my password');
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save');
    await screen.findByLabelText('Sign-in code');
  }

  it('saves the new password untrimmed', async () => {
    const { server, user } = await openPasswordForm();

    await submitPasswords(CURRENT_PASSWORD, NEW_PASSWORD);

    await screen.findByText('Your password is saved.');
    expect(server.db.passwordsByEmail.get(user.email)).toBe(' a different passphrase ');
  });

  it.each([
    [14, 'Use at least 15 characters.'],
    [129, 'Use at most 128 characters.'],
  ])('rejects %i characters without a request', async (length, expected) => {
    const { server } = await openPasswordForm();

    await submitPasswords(CURRENT_PASSWORD, 'x'.repeat(length));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(listRequests(server, 'PUT /account/password')).toEqual([]);
  });

  it('reports an incorrect current password', async () => {
    await openPasswordForm();

    await submitPasswords('incorrect', NEW_PASSWORD);

    expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
  });

  it('replaces a forgotten password with an emailed code', async () => {
    const { server, user } = await openPasswordForm();
    await submitWithoutCurrentPassword();

    await fillField('Sign-in code', server.db.signInCodesByEmail.get(user.email));
    await pressButton('Save');

    expect(await screen.findByText('Your password is saved.')).toBeOnTheScreen();
  });

  it('reports an incorrect code', async () => {
    await openPasswordForm();
    await submitWithoutCurrentPassword();

    await fillField('Sign-in code', '00000000');
    await pressButton('Save');

    expect(await screen.findByText(/^That code doesn't match/)).toBeOnTheScreen();
  });
});

describe('data export', () => {
  it.each(['Zoë', '\uFEFFZoë'])('shares %j with one byte order mark', async (body) => {
    const fixture = createFamilyFixture();
    fixture.server.overrideRoute('GET /account/export', () => ({ status: 200, body }));

    const { services } = await openSecurityRow(/^Export my data/, fixture);

    expect(services.sharing.shareTextFile).toHaveBeenCalledWith({
      text: '\uFEFFZoë',
      fileName: expect.stringMatching(/^sideplate-export-[\d-]{10}\.csv$/),
      mimeType: 'text/csv',
    });
  });

  it('reports a failed download', async () => {
    const fixture = createFamilyFixture();
    failRequests(fixture.server, 'GET /account/export', { status: 500, code: 'internal_error' });

    await openSecurityRow(/^Export my data/, fixture);

    expect(await screen.findByText(/^We couldn't export your data/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('states that the clinic keeps its records before any request', async () => {
    const { server } = await openProfile();

    await pressButton('Delete account');

    expect(await screen.findByText('The clinic keeps its records')).toBeOnTheScreen();
    expect(listRequests(server, 'DELETE /account')).toEqual([]);
  });

  it('explains the last_clinician error', async () => {
    const { server } = await openProfile(createClinicianFixture());
    failRequests(server, 'DELETE /account', { status: 409, code: 'last_clinician' });
    await pressButton('Delete account');

    await pressButton('Delete my account');
    await pressButton('Delete permanently');

    expect(await screen.findByText(/^You are still the only clinician/)).toBeOnTheScreen();
  });
});
