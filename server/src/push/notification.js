const GORUSH_PLATFORM_IOS = 1;
const GORUSH_PLATFORM_ANDROID = 2;
const ANDROID_CHANNEL_ID = 'messages';

/**
 * Builds one entry of gorush's `notifications` array. It passes through Apple or Google and shows
 * on a lock screen, so its text is constant and its only variable data is `profileId`.
 */
export function buildMessageNotification(profileId, { platform, token, bundleId }) {
  const notification = {
    tokens: [token],
    title: 'Sideplate',
    message: 'You have a new message.',
    priority: 'high',
    // expo-notifications exposes `body` as `content.data`. It expects an object on iOS and a JSON
    // string on Android, which is how gorush encodes a nested object for each.
    data: { body: { profileId } },
  };

  if (platform === 'ios') {
    return {
      ...notification,
      platform: GORUSH_PLATFORM_IOS,
      topic: bundleId,
      push_type: 'alert',
      sound: 'default',
      'thread-id': profileId,
    };
  }
  // No `topic` here: on Android, gorush would broadcast to that topic's subscribers.
  return {
    ...notification,
    platform: GORUSH_PLATFORM_ANDROID,
    android: { notification: { channel_id: ANDROID_CHANNEL_ID, tag: profileId } },
  };
}
