import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { Banner } from '../Banner';

export function PhotoPermissionNote() {
  const { t } = useTranslation();
  const { photoPicker } = useServices();

  return (
    <Banner
      icon="no-photography"
      tone="neutral"
      message={t('photos.permissionNote')}
      onPress={photoPicker.openSettings}
    />
  );
}
