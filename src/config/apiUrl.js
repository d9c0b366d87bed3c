/** Returns EXPO_PUBLIC_API_URL without a trailing slash. A release build requires https. */
export function getApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (!/^https?:\/\/[^/\s]+/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an absolute HTTP(S) URL, received "${apiUrl}"`);
  }
  if (!__DEV__ && !/^https:/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build, received "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}
