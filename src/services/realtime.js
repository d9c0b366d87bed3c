import {
  invalidateProfileLists,
  invalidateProfileQueries,
  invalidateThreadQueries,
} from './cache/invalidation';
import { ME_QUERY_KEY, PROFILES_QUERY_KEY } from './cache/queryKeys';
import { getBackoffDelayMs } from './outbox/backoff';

/** Keeps `socket` connected and refetches what its events change. Returns the stop function. */
export function startRealtime({ socket, queryClient }) {
  let refusalCount = 0;
  let reconnectTimer;

  // The server does not replay the events that a disconnected socket missed.
  function handleConnect() {
    refusalCount = 0;
    queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY });
    invalidateProfileLists(queryClient);
  }

  function handleProfileChanged({ profileId }) {
    invalidateProfileQueries(queryClient, profileId);
    invalidateProfileLists(queryClient);
  }

  // Appending the event's message to the cache would hide any message missed before it.
  function handleThreadChanged({ profileId }) {
    invalidateThreadQueries(queryClient, profileId);
  }

  // Socket.IO reconnects by itself (`active`) unless the server closed or refused the connection.
  // If the cause was a revoked session, /me answers 401, which ends the session here too.
  function handleConnectionLoss() {
    if (socket.active) {
      return;
    }
    refusalCount += 1;
    reconnectTimer = setTimeout(() => socket.connect(), getBackoffDelayMs(refusalCount));
    queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
  }

  socket.on('connect', handleConnect);
  socket.on('profile:changed', handleProfileChanged);
  socket.on('message:new', handleThreadChanged);
  socket.on('message:read', handleThreadChanged);
  socket.on('disconnect', handleConnectionLoss);
  socket.on('connect_error', handleConnectionLoss);
  socket.connect();

  return function stopRealtime() {
    clearTimeout(reconnectTimer);
    socket.removeAllListeners();
    socket.disconnect();
  };
}
