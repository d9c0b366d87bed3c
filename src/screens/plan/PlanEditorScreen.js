import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DraftNotice } from '../../components/plan/DraftNotice';
import { FoodsTab } from '../../components/plan/FoodsTab';
import { PlanEditorHeader } from '../../components/plan/PlanEditorHeader';
import { RoutineTab } from '../../components/plan/RoutineTab';
import { StepsTab } from '../../components/plan/StepsTab';
import { UnsavedDraftDialog } from '../../components/plan/UnsavedDraftDialog';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDraftState } from '../../context/PlanDraftContext';
import { listDraftChanges } from '../../services/planDraft/draftState';

const TAB_COMPONENTS = { foods: FoodsTab, steps: StepsTab, routine: RoutineTab };

export function PlanEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const changeCount = useDraftState((state) => listDraftChanges(state).length);
  const selectedTab = route.params?.tab ?? 'foods';
  const TabComponent = TAB_COMPONENTS[selectedTab];

  return (
    <Screen
      header={
        <PlanEditorHeader>
          <SegmentedControl
            label={t('plan.tabs.label')}
            options={Object.keys(TAB_COMPONENTS).map((tab) => ({
              value: tab,
              label: t(`plan.tabs.${tab}`),
            }))}
            value={selectedTab}
            onChange={(tab) => navigation.setParams({ tab })}
          />
        </PlanEditorHeader>
      }
      actions={
        <>
          <DraftNotice />
          <Button
            label={t('plan.review.action', { count: changeCount })}
            isDisabled={changeCount === 0}
            onPress={() => navigation.navigate('PlanReview')}
          />
        </>
      }
    >
      <TabComponent />
      <UnsavedDraftDialog />
    </Screen>
  );
}
