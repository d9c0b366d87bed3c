import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createActiveProfile, createFamilyUser } from './factories';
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

/** Returns the logged requests of `route`, such as 'POST /meal-logs', oldest first. */
export function listRequests(server, route) {
  return server.requests.filter((request) => request.route === route);
}
