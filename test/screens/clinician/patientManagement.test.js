import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createActiveProfile, createClinician } from '../../support/factories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { delayResponses, dropResponses } from '../../support/serverFaults';
import { createTestServer, listRequests, publishProfileChange } from '../../support/testServer';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const NETWORK_ERROR = 'Check your connection and try again.';

async function renderCaseload(profileFieldsList = [{}]) {
  const server = createTestServer();
  const user = createClinician(server);
  const [profile] = profileFieldsList.map((fields) =>
    createActiveProfile(server, { clinicians: [user], ...fields }),
  );
  return { server, profile, ...(await renderApp({ server, user })) };
}

async function renderMenuAction(actionName, profileFields = {}) {
  const app = await renderCaseload([profileFields]);
  await pressButton(/^Maya, Child/);
  await pressButton('Patient options');
  await pressButton(actionName);
  return app;
}

async function renderOpenInvite() {
  const app = await renderMenuAction(/^Invite code/);
  await pressButton('Create a code');
  await screen.findByText('TEST-CDEA');
  return app;
}

async function submitNewPatient(name) {
  await pressButton('Add patient');
  await fillField('Name', name);
  await pressControl('radio', 'Teen');
  await pressButton('Create patient');
}

describe('CaseloadScreen', () => {
  it('searches a fully loaded list offline', async () => {
    const { goOffline } = await renderCaseload([{ displayName: 'Maya' }, { displayName: 'Zoë' }]);
    await screen.findByText('2 active patients');
    await goOffline();

    await fillField('Search patients', 'zoe');

    expect(screen.getByText('Zoë')).toBeOnTheScreen();
    expect(screen.queryByText('Maya')).toBeNull();
  });

  it('finds a patient on a page that has not loaded', async () => {
    const firstPage = Array.from({ length: 50 }, (_, index) => ({ displayName: `Maya ${index}` }));
    await renderCaseload([...firstPage, { displayName: 'Zoë' }]);
    await screen.findByText('51 active patients');

    await fillField('Search patients', 'zoe');

    expect(await screen.findByText('Zoë')).toBeOnTheScreen();
  });
});

describe('PatientScreen', () => {
  it('keeps the records of a profile that lost its last member', async () => {
    await renderCaseload([{ status: 'invited' }]);

    await pressControl('radio', 'Invited');
    await pressButton(/^Maya, Child/);

    expect(await screen.findByText('No one is connected. Share an invite code.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Logs' })).toBeOnTheScreen();
  });

  it('drops the cached copy of a closed patient screen after removal from the care team', async () => {
    const { profile, goOffline, restartApp, server } = await renderCaseload();
    await pressButton(/^Maya, Child/);
    await screen.findByText('Child · no plan yet');
    dropResponses(server, 'GET /caseload');
    profile.clinicianIds = [];

    await restartApp();
    await screen.findByText('1 active patient');
    await goOffline();
    await pressButton(/^Maya, Child/);

    expect(await screen.findByText("We couldn't load this patient")).toBeOnTheScreen();
  });

  it('returns to a caseload without the patient after a 403', async () => {
    const { profile } = await renderCaseload();
    await screen.findByText('1 active patient');
    profile.clinicianIds = [];
    await pressButton(/^Maya, Child/);

    await pressButton('Back to caseload');

    expect(await screen.findByText('No active patients yet')).toBeOnTheScreen();
  });
});

describe('PatientFormScreen', () => {
  it('returns from a new patient to the Invited list', async () => {
    await renderCaseload([]);
    await submitNewPatient('Noor');

    await pressButton('Back');

    expect(await screen.findByText('1 invited patient')).toBeOnTheScreen();
  });

  it('names each missing field and sends nothing', async () => {
    const { server } = await renderCaseload([]);

    await pressButton('Add patient');
    await pressButton('Create patient');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose an age group.')).toBeOnTheScreen();
    expect(listRequests(server, 'POST /profiles')).toEqual([]);
  });

  it('keeps the input when saving offline', async () => {
    const { goOffline } = await renderCaseload([]);
    await goOffline();

    await submitNewPatient('Noor');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor');
  });

  it('creates one profile with the latest input when retried after a lost response', async () => {
    const { server } = await renderCaseload([]);
    const endFault = dropResponses(server, 'POST /profiles');
    await submitNewPatient('Nor');
    await screen.findByText(NETWORK_ERROR);
    endFault();

    await fillField('Name', 'Noor');
    await pressButton('Create patient');

    expect(await screen.findByText('Getting started')).toBeOnTheScreen();
    expect(server.db.profiles).toMatchObject([{ displayName: 'Noor', ageBand: 'teen' }]);
  });

  it('stays on the patient when a save succeeds after its form was closed', async () => {
    const { server } = await renderMenuAction(/^Edit details/);
    const releaseResponses = delayResponses(server, 'PATCH /profiles/{id}');
    await fillField('Name', 'Maya R.');
    await pressButton('Save changes');
    await pressButton('Close');

    await act(async () => releaseResponses());

    await screen.findByText('Details saved');
    expect(screen.getByRole('button', { name: 'Patient options' })).toBeOnTheScreen();
  });

  it('reports a save that fails after its form was closed', async () => {
    const { server, goOffline } = await renderMenuAction(/^Edit details/);
    const releaseResponses = delayResponses(server, 'PATCH /profiles/{id}');
    await fillField('Name', 'Maya R.');
    await pressButton('Save changes');
    await pressButton('Close');
    await goOffline();

    await act(async () => releaseResponses());

    expect(
      await screen.findByText(/^We couldn't save that\. Check your connection/),
    ).toBeOnTheScreen();
  });

  it("keeps a colleague's concurrent edit of another field", async () => {
    const { server, profile } = await renderMenuAction(/^Edit details/);
    await fillField('Name', 'Maya R.');
    profile.safetyNote = 'Allergic to egg';
    await publishProfileChange({ server, profile });

    await pressButton('Save changes');

    await screen.findByText('Details saved');
    expect(profile).toMatchObject({ displayName: 'Maya R.', safetyNote: 'Allergic to egg' });
  });
});

describe('InviteScreen', () => {
  it('copies the code', async () => {
    await renderOpenInvite();

    await pressButton('Copy');

    await screen.findByText('Code copied');
    expect(setStringAsync).toHaveBeenLastCalledWith('TEST-CDEA');
  });

  it("shares the code without the patient's name", async () => {
    const { services } = await renderOpenInvite();

    await pressButton('Share');

    const [message] = services.sharing.shareMessage.mock.lastCall;
    expect(message).toContain('TEST-CDEA');
    expect(message).not.toContain('Maya');
  });

  it('keeps the first code open when a second is created', async () => {
    await renderOpenInvite();

    await pressButton('Code for another caregiver');

    expect(await screen.findByText('TEST-CDEB')).toBeOnTheScreen();
    expect(screen.getByText('TEST-CDEA')).toBeOnTheScreen();
  });

  it('moves a revoked code to the history', async () => {
    await renderOpenInvite();

    await pressButton('Revoke this code');
    await pressButton('Revoke code');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
    expect(screen.queryByText('TEST-CDEA')).toBeNull();
  });

  it('offers no code for a self profile that has its member', async () => {
    await renderMenuAction(/^Invite code/, { subjectType: 'self' });

    expect(await screen.findByText(/no one else can join it/)).toBeOnTheScreen();
    expect(screen.queryByText('Create a code')).toBeNull();
  });
});
