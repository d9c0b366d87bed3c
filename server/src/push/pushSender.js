import { buildMessageNotification } from './notification.js';

const GATEWAY_TIMEOUT_MS = 10_000;
// The default of gorush's core.max_notification; it refuses a larger request.
const MAX_NOTIFICATIONS_PER_REQUEST = 100;

/**
 * Returns a client of the gorush gateway at `gatewayUrl`, or null when there is none. `gatewayUrl`
 * may be given with or without its `/api/push` path.
 */
export function createPushSender({ gatewayUrl, logger, timeoutMs = GATEWAY_TIMEOUT_MS }) {
  if (!gatewayUrl) {
    return null;
  }
  const pushUrl = gatewayUrl.replace(/(\/api\/push)?\/?$/, '/api/push');

  async function postNotifications(notifications) {
    try {
      const response = await fetch(pushUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`push gateway answered status ${response.status}`);
      }
    } catch (error) {
      logger.warn({ error }, 'push notifications were not sent');
    }
  }

  /** Never rejects: the message is stored, and the app fetches it when it next opens. */
  async function sendMessageNotifications(profileId, devices) {
    const notifications = devices.map((device) => buildMessageNotification(profileId, device));
    for (let index = 0; index < notifications.length; index += MAX_NOTIFICATIONS_PER_REQUEST) {
      await postNotifications(notifications.slice(index, index + MAX_NOTIFICATIONS_PER_REQUEST));
    }
  }

  return { sendMessageNotifications };
}
