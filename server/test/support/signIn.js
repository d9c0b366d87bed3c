import { createApiClient } from './apiClient.js';

export function requestSignIn(server, email, headers) {
  return createApiClient(server, { headers }).post('/auth/request', { email });
}

/** Requests a sign-in mail for `email`, and returns the code in it. */
export async function requestSignInCode(server, email) {
  await requestSignIn(server, email);
  return server.mailer.messages.at(-1).text.match(/code=(\d{8})/)[1];
}

export function verifySignIn(server, credentials) {
  return createApiClient(server).post('/auth/verify', credentials);
}

export async function getSessionId(client) {
  const { body } = await client.get('/sessions');
  return body.items.find((session) => session.isCurrent).id;
}
