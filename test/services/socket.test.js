import { io } from 'socket.io-client';

import { createSocket } from '../../src/services/socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

it.each([
  ['https://api.example.org', 'https://api.example.org', '/socket.io'],
  ['https://example.org:8443/sideplate', 'https://example.org:8443', '/sideplate/socket.io'],
])('splits %s into the origin %s and the path %s', (apiUrl, origin, path) => {
  createSocket({ apiUrl, token: 'token-1' });

  expect(io).toHaveBeenLastCalledWith(origin, expect.objectContaining({ path }));
});

it('creates a disconnected WebSocket client that authenticates with the token', () => {
  createSocket({ apiUrl: 'https://api.example.org', token: 'token-1' });

  const [, options] = io.mock.lastCall;
  expect(options).toMatchObject({
    auth: { token: 'token-1' },
    transports: ['websocket'],
    autoConnect: false,
  });
});
