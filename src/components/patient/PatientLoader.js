import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorStatus } from '../../api/errors';
import { useProfile } from '../../hooks/patient/useProfiles';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScreenScrollView } from '../ScreenScrollView';

/** Renders `children(profile)`, or a screen with `title` for loading, an error or lost access. */
export function PatientLoader({ profileId, title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileQuery = useProfile(profileId);

  if (profileQuery.data) {
    return children(profileQuery.data);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScreenScrollView>
        {getErrorStatus(profileQuery.error) === 403 ? (
          <EmptyState
            icon="lock"
            tone="secondary"
            title={t('patient.lostAccess.title')}
            message={t('patient.lostAccess.message')}
          >
            <Button
              label={t('patient.lostAccess.action')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Caseload' })}
            />
          </EmptyState>
        ) : (
          <QueryFallback query={profileQuery} errorTitle={t('patient.loadError')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
