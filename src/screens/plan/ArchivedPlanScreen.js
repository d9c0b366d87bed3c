import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { NoVersionsState } from '../../components/plan/NoVersionsState';
import { PlanSummary } from '../../components/plan/PlanSummary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { joinDetails } from '../../utils/text';

/** The last published plan of an archived profile. */
export function ArchivedPlanScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile } = usePlanDraft();
  const plan = useDraftState((state) => state.savedDraft.activePlan);
  const notice = <Banner icon="inventory-2" message={t('plan.archived.notice')} />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('plan.title', { name: profile.displayName })}
          subtitle={joinDetails(
            plan && t('plan.versions.version', { version: plan.version }),
            t('plan.archived.subtitle'),
          )}
          trailing={
            <IconButton
              icon="history"
              label={t('plan.versions.title')}
              onPress={() => navigation.navigate('PlanVersions')}
            />
          }
        />
      }
    >
      {plan ? (
        <PlanSummary content={plan} header={notice} />
      ) : (
        <ScreenScrollView>
          {notice}
          <NoVersionsState />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
