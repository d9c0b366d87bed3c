import { useTranslation } from 'react-i18next';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatRelativeDate, formatTime } from '../../utils/dateLabels';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

export function SessionCard({ session, onSignOutPress }) {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const deviceName = session.deviceName ?? t('settings.devices.unnamed');
  const lastUse = t('settings.devices.lastUsed', {
    date: formatRelativeDate(session.lastUsedAt, currentDate),
    time: formatTime(session.lastUsedAt),
  });

  return (
    <Card>
      <ListRow
        icon="smartphone"
        tone={session.isCurrent ? 'success' : 'primary'}
        title={deviceName}
        subtitle={session.isCurrent ? t('settings.devices.current') : lastUse}
      />
      <Button
        isCompact
        variant="tonal"
        aria-label={t('settings.devices.signOutLabel', { deviceName })}
        label={t('settings.signOut.action')}
        onPress={onSignOutPress}
      />
    </Card>
  );
}
