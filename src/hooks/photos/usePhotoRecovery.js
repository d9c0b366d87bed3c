import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { PHOTO_REQUEST_PREFERENCE } from '../../constants/preferenceNames';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useSession, useUserScope } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { updateMessageDraft } from '../messages/useMessageDraft';

/**
 * @typedef {object} PhotoRequest The screen that opened the photo picker.
 * @property {string} profileId
 * @property {object} [mealFormParams] Reopens the meal form. Absent for a message.
 */

/**
 * Android can kill the app while the camera is open. On the next launch, this reopens the meal form
 * or the thread with what the user had entered, and with the photo if one was taken.
 */
export function usePhotoRecovery() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { photoPicker } = useServices();
  const { user } = useSession();
  const { preferences, localPhotos } = useUserScope();
  const { profiles, selectProfile } = useActiveProfile();

  async function recoverPhotoId() {
    try {
      const sourceUri = await photoPicker.recoverPhoto();
      return sourceUri ? await localPhotos.importPhoto(sourceUri) : null;
    } catch {
      showSnackbar(t('photos.pickError'), 'error-outline');
      return null;
    }
  }

  const reopenScreen = useEffectEvent(({ profileId, mealFormParams }, photoId) => {
    if (user.role === 'clinician') {
      navigation.navigate('Thread', { profileId });
      return;
    }
    // The family's screens write to the active profile, which must not be a sibling.
    if (!profiles.some(({ id }) => id === profileId)) {
      return;
    }
    selectProfile(profileId);
    if (mealFormParams) {
      const restoredValues = { ...mealFormParams.restoredValues, photoId };
      navigation.navigate('MealForm', { ...mealFormParams, restoredValues });
    } else {
      navigation.navigate('Tabs', { screen: 'Messages' });
    }
  });

  const resumePhotoRequest = useEffectEvent(async () => {
    const request = preferences.getPreference(PHOTO_REQUEST_PREFERENCE);
    if (!request) {
      return;
    }
    const photoId = await recoverPhotoId();
    if (photoId && !request.mealFormParams) {
      updateMessageDraft(preferences, request.profileId, { photoId });
    }
    reopenScreen(request, photoId);
    // After a failed disk write, the next launch opens the same screen again.
    await preferences.setPreference(PHOTO_REQUEST_PREFERENCE, undefined).catch(() => {});
  });

  useEffect(() => {
    resumePhotoRequest();
  }, []);
}
