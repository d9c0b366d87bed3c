import Constants from 'expo-constants';

// A character takes up to two UTF-16 code units, and the API refuses a name over 80.
const MAX_CHARACTER_COUNT = 40;

/** Returns the name that labels this phone's session in the list of signed-in devices, or null. */
export function getDeviceName() {
  const characters = [...(Constants.deviceName ?? '').trim()];
  return characters.slice(0, MAX_CHARACTER_COUNT).join('') || null;
}
