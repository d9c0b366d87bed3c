import { describe, expect, it } from 'vitest';
import * as clinicCommands from '../../src/cli/commands/clinics.js';
import { disableUser, enableUser, requireUser } from '../../src/cli/commands/users.js';
import {
  addClinician,
  createActiveProfile,
  createClinic,
  createClinicianClient,
  createFamilyClient,
  createSessionClient,
  generateEmail,
} from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createClinicianAtNewClinic(email) {
  const clinic = await createClinic(server);
  return clinicCommands.createClinician(server, { email, name: 'Dana', clinic: clinic.name });
}

async function getSessionStatus(client) {
  const response = await client.get('/me');
  return response.status;
}

describe('create-clinic', () => {
  it('rejects a name that differs from an existing one only in case', async () => {
    await createClinic(server, { name: 'Harbor' });

    const result = clinicCommands.createClinic(server, { name: 'HARBOR', region: 'Maine' });

    await expect(result).rejects.toThrow('A clinic named "HARBOR" already exists.');
  });
});

describe('create-clinician', () => {
  it('lists the existing clinics when the name is unknown', async () => {
    await createClinic(server, { name: 'Willow' });

    const result = clinicCommands.createClinician(server, {
      email: generateEmail(),
      name: 'Dana',
      clinic: 'Wilow',
    });

    await expect(result).rejects.toThrow(/No clinic is named "Wilow".*"Willow"/);
  });

  it('converts a family account without a profile, and ends its sessions', async () => {
    const client = await createFamilyClient(server);

    await createClinicianAtNewClinic(client.user.email);

    expect(await requireUser(server.db, client.user.email)).toMatchObject({ role: 'clinician' });
    expect(await getSessionStatus(client)).toBe(401);
  });

  it("leaves a profile's member a family account", async () => {
    const { family } = await createActiveProfile(server);

    const result = createClinicianAtNewClinic(family.user.email);

    await expect(result).rejects.toThrow('is a family member of a profile');
    expect(await requireUser(server.db, family.user.email)).toEqual(family.user);
  });

  it('does not move an existing clinician to another clinic', async () => {
    const { user } = await createClinicianClient(server);

    const result = createClinicianAtNewClinic(user.email);

    await expect(result).rejects.toThrow('is already a clinician');
  });
});

describe('disable-user', () => {
  it('blocks a clinician whose profiles have another clinician', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    await addClinician(server, profile);

    await disableUser(server, clinician.user);

    expect(await getSessionStatus(await createSessionClient(server, clinician.user))).toBe(401);
  });

  it('rejects an unknown address', async () => {
    const result = disableUser(server, { email: 'nobody@example.org' });

    await expect(result).rejects.toThrow('No user has the address nobody@example.org.');
  });
});

describe('enable-user', () => {
  it('allows new sessions without restoring the old ones', async () => {
    const oldClient = await createFamilyClient(server);
    await disableUser(server, oldClient.user);

    await enableUser(server, oldClient.user);

    const newClient = await createSessionClient(server, oldClient.user);
    expect([await getSessionStatus(oldClient), await getSessionStatus(newClient)]).toEqual([
      401, 200,
    ]);
  });
});
