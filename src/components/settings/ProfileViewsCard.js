import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { getViewerName } from '../../utils/account/profileViews';
import { formatRelativeDate, formatTime } from '../../utils/dateLabels';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { SettingsCard } from './SettingsCard';

/** The `views` of one `date`. */
export function ProfileViewsCard({ date, views }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const currentDate = useCurrentDate();

  return (
    <SettingsCard title={formatRelativeDate(date, currentDate)}>
      {views.map((view) => (
        <ListRow
          key={String(view.viewerId)}
          leading={<Avatar name={view.viewerName} />}
          title={getViewerName(view, user.id)}
          subtitle={joinDetails(
            view.viewerTitle ?? t(`settings.views.role.${view.viewerRole}`),
            formatTime(view.lastViewedAt),
          )}
        />
      ))}
    </SettingsCard>
  );
}
