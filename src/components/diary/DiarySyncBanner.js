import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage } from '../../utils/errorMessages';
import { Banner } from '../Banner';

/** Renders nothing unless `entry` is still in the outbox. */
export function DiarySyncBanner({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (entry?.syncStatus === 'pending') {
    return <Banner icon="cloud-off" message={t('diary.pending')} />;
  }
  if (entry?.syncStatus === 'rejected') {
    return (
      <Banner
        icon="error-outline"
        tone="accent"
        message={t('diary.rejected', { reason: getErrorCodeMessage(entry.errorCode) })}
        onPress={() => navigation.navigate('Outbox')}
      />
    );
  }
  return null;
}
