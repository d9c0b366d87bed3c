import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PHOTO_REQUEST_PREFERENCE } from '../../constants/preferenceNames';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/SessionContext';

const PERMISSION_QUERY_KEY = ['isPhotoPermissionDenied'];
const PICK_MUTATION_KEY = ['pickPhoto'];

/** Whether a photo is being picked or converted. A form saved meanwhile would lack it. */
export function useIsPickingPhoto() {
  return useIsMutating({ mutationKey: PICK_MUTATION_KEY }) > 0;
}

/**
 * `pickPhoto(source)` opens the 'camera' or the 'library', and calls `onPick` with the id of the
 * stored photo. `pendingSource` is that source until then.
 *
 * @param {object} options
 * @param {() => import('./usePhotoRecovery').PhotoRequest} options.getPhotoRequest
 * @param {(photoId: string) => void} options.onPick
 */
export function usePhotoPicker({ getPhotoRequest, onPick }) {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { preferences, localPhotos } = useUserScope();
  // Like every query, this one runs again on return to the foreground.
  const permissionQuery = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => photoPicker.isPermissionDenied(),
    staleTime: 0,
  });

  const mutation = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    // A pick may never settle when Android destroys the activity, and a gcTime of 0 would poll it.
    gcTime: Infinity,
    async mutationFn(source) {
      try {
        await preferences.setPreference(PHOTO_REQUEST_PREFERENCE, getPhotoRequest());
        const sourceUri = await photoPicker.pickPhoto(source);
        if (sourceUri) {
          onPick(await localPhotos.importPhoto(sourceUri));
        }
      } finally {
        await preferences.setPreference(PHOTO_REQUEST_PREFERENCE, undefined);
      }
    },
    onSettled: () => permissionQuery.refetch(),
  });

  return {
    isPermissionDenied: permissionQuery.data === true,
    pendingSource: mutation.isPending ? mutation.variables : null,
    errorMessage: mutation.isError ? t('photos.pickError') : undefined,
    pickPhoto: mutation.mutate,
  };
}
