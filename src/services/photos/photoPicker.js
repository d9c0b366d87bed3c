import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

function getAssetUri(result) {
  return result?.assets?.[0].uri;
}

/** A photo is the URI of a temporary copy, or undefined when the user cancelled or declined. */
export function createPhotoPicker() {
  let hasDeclinedPrompt = false;

  // Android also reports an expired "Only this time" grant as 'denied', with `canAskAgain`.
  function isDenied({ status, canAskAgain }) {
    return status === 'denied' && (hasDeclinedPrompt || !canAskAgain);
  }

  return {
    async isPermissionDenied() {
      const permissions = await Promise.all([
        ImagePicker.getCameraPermissionsAsync(),
        ImagePicker.getMediaLibraryPermissionsAsync(),
      ]);
      return permissions.some(isDenied);
    },

    openSettings: () => Linking.openSettings(),

    /** @param {'camera' | 'library'} source */
    async pickPhoto(source) {
      // The system's library picker runs outside the app, so it needs no permission.
      if (source === 'library') {
        return getAssetUri(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
      }
      const permission = await ImagePicker.requestCameraPermissionsAsync();
      hasDeclinedPrompt = !permission.granted;
      if (hasDeclinedPrompt) {
        return undefined;
      }
      return getAssetUri(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
    },

    /** Resolves with the result of a `pickPhoto` during which Android restarted the app. */
    recoverPhoto: async () => getAssetUri(await ImagePicker.getPendingResultAsync()),
  };
}
