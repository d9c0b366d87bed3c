import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NoVersionsState } from '../../components/plan/NoVersionsState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { usePlanDraft } from '../../context/PlanDraftContext';
import { usePlanVersions } from '../../hooks/plan/usePlans';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatRelativeDate } from '../../utils/dateLabels';
import { formatItemCounts } from '../../utils/plan/labels';
import { joinDetails } from '../../utils/text';

export function PlanVersionsScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile } = usePlanDraft();
  const currentDate = useCurrentDate();
  const versionsQuery = usePlanVersions(profile.id);

  function renderVersion({ item: planVersion }) {
    const { version, status, effectiveDate, authorName } = planVersion;
    const isActive = status === 'active';
    return (
      <Card>
        <ListRow
          icon={isActive ? 'check-circle' : 'history'}
          tone={isActive ? 'success' : 'neutral'}
          title={joinDetails(
            t('plan.versions.version', { version }),
            isActive && t('plan.versions.active'),
          )}
          subtitle={joinDetails(formatRelativeDate(effectiveDate, currentDate), authorName)}
          footnote={<AppText variant="secondary">{formatItemCounts(planVersion)}</AppText>}
          onPress={() => navigation.navigate('PlanVersion', { planVersion })}
        />
      </Card>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('plan.versions.title')}
          subtitle={t('plan.title', { name: profile.displayName })}
        />
      }
    >
      <ScreenList
        query={versionsQuery}
        data={versionsQuery.data}
        errorTitle={t('plan.versions.loadError')}
        emptyState={<NoVersionsState />}
        renderItem={renderVersion}
      />
    </Screen>
  );
}
