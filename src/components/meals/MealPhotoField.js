import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PHOTO_SOURCES } from '../../constants/photos';
import { useUserScope } from '../../context/SessionContext';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ErrorBanner } from '../ErrorBanner';
import { PhotoPermissionNote } from '../photos/PhotoPermissionNote';
import { MealPhoto } from './MealPhoto';

/** The `photoId` field of the meal `form`. `mealLog` is the meal that the form edits, if any. */
export function MealPhotoField({ form, profileId, mealLog }) {
  const { t } = useTranslation();
  const { localPhotos } = useUserScope();
  const {
    field: { value: photoId, onChange },
  } = useController({ control: form.control, name: 'photoId' });
  const { isPermissionDenied, pendingSource, errorMessage, pickPhoto } = usePhotoPicker({
    getPhotoRequest: () => ({
      profileId,
      mealFormParams: { mealLog, restoredValues: form.getValues() },
    }),
    onPick: onChange,
  });

  useEffect(() => () => localPhotos.releasePhoto(photoId), [localPhotos, photoId]);

  if (photoId) {
    return <MealPhoto photoId={photoId} onRemove={() => onChange(null)} />;
  }
  if (isPermissionDenied) {
    return <PhotoPermissionNote />;
  }
  return (
    <>
      <ButtonRow>
        {PHOTO_SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="surface"
            icon={icon}
            label={t(`photos.sources.${source}`)}
            isLoading={pendingSource === source}
            isDisabled={pendingSource !== null}
            onPress={() => pickPhoto(source)}
          />
        ))}
      </ButtonRow>
      <ErrorBanner message={errorMessage} />
    </>
  );
}
