import { useTranslation } from 'react-i18next';

import { PlanSummary } from '../../components/plan/PlanSummary';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { usePlanDraft } from '../../context/PlanDraftContext';
import { usePublishedPlan } from '../../hooks/plan/usePlans';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatRelativeDate } from '../../utils/dateLabels';
import { joinDetails } from '../../utils/text';

export function PlanVersionScreen({ route }) {
  const { t } = useTranslation();
  const { id, version, effectiveDate, authorName } = route.params.planVersion;
  const { profile } = usePlanDraft();
  const currentDate = useCurrentDate();
  const planQuery = usePublishedPlan(profile.id, id);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('plan.versions.version', { version })}
          subtitle={joinDetails(formatRelativeDate(effectiveDate, currentDate), authorName)}
        />
      }
    >
      {planQuery.data ? (
        <PlanSummary content={planQuery.data} />
      ) : (
        <ScreenScrollView>
          <QueryFallback query={planQuery} errorTitle={t('plan.loadError')} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
