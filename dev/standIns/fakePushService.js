/** @import { PushService } from '../../src/services/notifications/pushService' */

/**
 * A PushService with no operating system behind it. Tests drive it with `emitNotification(data)`
 * and `tapNotification(data)`, and read or change its `state`.
 *
 * @param {object} [initialState] Overrides `permission`, or the user's `permissionAnswer`.
 * @returns {PushService}
 */
export function createFakePushService(initialState) {
  const state = {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    isRegistered: false,
    presentedNotifications: [],
    ...initialState,
  };
  let receiveHandler = null;
  let openHandler = null;
  let unreportedTap = null;

  function emitNotification(data) {
    if (state.permission === 'granted' && (receiveHandler?.(data) ?? true)) {
      state.presentedNotifications.push(data);
    }
  }

  function tapNotification(data) {
    unreportedTap = openHandler ? null : data;
    openHandler?.(data);
  }

  return {
    state,
    emitNotification,
    tapNotification,

    getPermission: async () => state.permission,

    async requestPermission() {
      if (state.permission === 'undetermined') {
        state.permission = state.permissionAnswer;
      }
      return state.permission;
    },

    /** As if the user allowed notifications there. */
    async openSettings() {
      state.permission = 'granted';
    },

    async register() {
      state.isRegistered = true;
      return { platform: 'android', token: 'fake-device-token', bundleId: null };
    },

    async unregister() {
      unreportedTap = null;
      state.isRegistered = false;
      state.presentedNotifications = [];
    },

    onReceive(handler) {
      receiveHandler = handler;
      return () => {
        receiveHandler = null;
      };
    },

    onOpen(handler) {
      openHandler = handler;
      if (unreportedTap) {
        tapNotification(unreportedTap);
      }
      return () => {
        openHandler = null;
      };
    },

    presentMessageNotification: async (profileId) => emitNotification({ profileId }),

    async dismissMessageNotifications(profileId) {
      state.presentedNotifications = state.presentedNotifications.filter(
        (data) => data.profileId !== profileId,
      );
    },
  };
}
