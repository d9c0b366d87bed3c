import { useEffect, useEffectEvent } from 'react';

import { useUserScope } from '../context/SessionContext';

/** Calls the latest `handler` with the payload of each `eventName` while mounted and signed in. */
export function useSocketEvent(eventName, handler) {
  const socket = useUserScope()?.socket;
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (payload) => handleEvent(payload);
    socket?.on(eventName, listener);
    return () => {
      socket?.off(eventName, listener);
    };
  }, [socket, eventName]);
}
