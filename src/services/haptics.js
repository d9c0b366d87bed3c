import * as Haptics from 'expo-haptics';

/** A device without a vibration motor rejects the call, which must not interrupt the selection. */
export function playSelectionHaptic() {
  return Haptics.selectionAsync().catch(() => {});
}
