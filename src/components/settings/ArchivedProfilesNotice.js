import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../context/ActiveProfileContext';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';

/** One card per archived profile of the account, with the reason that it is closed. */
export function ArchivedProfilesNotice() {
  const { t } = useTranslation();
  const { archivedProfiles } = useActiveProfile();

  return archivedProfiles.map(({ id, displayName, subjectType, clinic }) => (
    <Card key={id}>
      <SectionHeader
        icon="inventory-2"
        tone="warning"
        title={t(`settings.archived.title.${subjectType}`, { name: displayName })}
      />
      <AppText variant="secondary">
        {t('settings.archived.message', { clinicName: clinic.name })}
      </AppText>
    </Card>
  ));
}
