import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

function getAssetUri(result) {
  return result?.assets?.[0].uri;
}

/** A photo is the URI of a temporary copy, or undefined when the user cancelled or declined. */
export const devicePhotoPicker = {
  async isPermissionDenied() {
    const permissions = await Promise.all([
      ImagePicker.getCameraPermissionsAsync(),
      ImagePicker.getMediaLibraryPermissionsAsync(),
    ]);
    return permissions.some(({ status }) => status === 'denied');
  },

  openSettings: () => Linking.openSettings(),

  /** @param {'camera' | 'library'} source */
  async pickPhoto(source) {
    // The system's library picker runs outside the app, so it needs no permission.
    if (source === 'library') {
      return getAssetUri(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    }
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      return undefined;
    }
    return getAssetUri(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  /** Resolves with the result of a `pickPhoto` during which Android restarted the app. */
  recoverPhoto: async () => getAssetUri(await ImagePicker.getPendingResultAsync()),
};
