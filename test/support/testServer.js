import { act } from '@testing-library/react-native';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createSession } from '../../dev/inMemoryServer/accounts';
import { createHttpAdapter } from '../../dev/inMemoryServer/httpAdapter';
import { createApiClient } from '../../src/api/client';
import { createActiveProfile, createClinician, createFamilyUser } from './factories';
import { isDocumentedRoute, listContractViolations } from './openApiContract';

const currentTestServers = [];

afterEach(() => {
  const requests = currentTestServers.splice(0).flatMap((server) => server.requests);
  const successfulRequests = requests.filter(
    ({ route, response }) => isDocumentedRoute(route) && response?.status < 300,
  );
  expect(listContractViolations(successfulRequests)).toEqual([]);
});

/** An in-memory server that fails the test if a 2xx response of it does not match openapi.json. */
export function createTestServer() {
  const server = createInMemoryServer();
  currentTestServers.push(server);
  return server;
}

/** Returns `{ server, user, profile }`: a test server with a caregiver of one active profile. */
export function createFamilyFixture(profileFields) {
  const server = createTestServer();
  const user = createFamilyUser(server);
  const profile = createActiveProfile(server, { members: [user], ...profileFields });
  return { server, user, profile };
}

/** Returns `{ server, user, profile }`: a test server with a clinician of one active profile. */
export function createClinicianFixture(profileFields) {
  const server = createTestServer();
  const user = createClinician(server);
  const profile = createActiveProfile(server, { clinicians: [user], ...profileFields });
  return { server, user, profile };
}

/** Returns an API client of `server`, anonymous without `user`. */
export function createTestClient(server, user) {
  const token = user && createSession(server.db, user).token;
  return createApiClient({ token, adapter: createHttpAdapter(server) });
}

export function publishProfileChange({ server, profile }) {
  const payload = { profileId: profile.id };
  return act(async () => server.publishEvent(profile.id, 'profile:changed', payload));
}

/** Returns the logged requests of `route`, such as 'POST /meal-logs', oldest first. */
export function listRequests(server, route) {
  return server.requests.filter((request) => request.route === route);
}
