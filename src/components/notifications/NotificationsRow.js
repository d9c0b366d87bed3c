import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNotificationSettings } from '../../hooks/notifications/useNotificationSettings';
import { summarizeSettings } from '../../utils/notificationSettings';
import { ListRow } from '../ListRow';

export function NotificationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useNotificationSettings();

  return (
    <ListRow
      icon="notifications"
      title={t('notifications.title')}
      subtitle={summarizeSettings(settings)}
      onPress={() => navigation.navigate('Settings', { screen: 'Notifications' })}
    />
  );
}
