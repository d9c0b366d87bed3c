import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOutboxItems } from '../../hooks/outbox/useOutbox';
import { Banner } from '../Banner';

export function RejectedItemsBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectedCount = useOutboxItems().filter(({ status }) => status === 'rejected').length;

  if (rejectedCount === 0) {
    return null;
  }
  return (
    <Banner
      icon="error-outline"
      tone="accent"
      message={t('outbox.rejectedNotice', { count: rejectedCount })}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
