import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { ScreenScrollView } from '../ScreenScrollView';
import { SectionHeader } from '../SectionHeader';
import { SafetyNote } from '../today/SafetyNote';

/** The next steps for a patient whose family has never connected. */
export function PatientSetup({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: profileId, activePlanVersion: version, safetyNote } = profile;
  const hasPlan = version !== null;

  return (
    <ScreenScrollView>
      <Card>
        <SectionHeader title={t('patient.setup.title')} />
        <DividedList>
          <ListRow
            icon={hasPlan ? 'check' : 'event-note'}
            tone={hasPlan ? 'success' : 'secondary'}
            title={hasPlan ? t('patient.setup.publishedTitle') : t('patient.setup.planTitle')}
            subtitle={
              hasPlan
                ? t('patient.setup.publishedDescription', { version })
                : t('patient.setup.planDescription')
            }
            onPress={() => navigation.navigate('Plan', { profileId })}
          />
          <ListRow
            icon="vpn-key"
            title={t('patient.setup.inviteTitle')}
            subtitle={t('patient.setup.inviteDescription')}
            onPress={() => navigation.navigate('Invite', { profileId })}
          />
        </DividedList>
      </Card>
      {Boolean(safetyNote) && (
        <Card>
          <SafetyNote note={safetyNote} />
        </Card>
      )}
      <EmptyState
        icon="insights"
        title={t('patient.setup.emptyTitle')}
        message={t('patient.setup.emptyMessage')}
      />
    </ScreenScrollView>
  );
}
