import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ConflictCard } from '../../components/plan/ConflictCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { listDraftConflicts } from '../../services/planDraft/draftState';
import { getResolution } from '../../utils/plan/merge';

export function PlanConflictScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile, editor } = usePlanDraft();
  const draftState = useDraftState((state) => state);
  const [resolutionsById, setResolutionsById] = useState({});
  const conflicts = listDraftConflicts(draftState);
  const hasConflicts = conflicts.length > 0;

  function handleConfirm() {
    editor.resolveConflicts(resolutionsById);
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('plan.conflict.title')}
          subtitle={t('plan.title', { name: profile.displayName })}
        />
      }
      actions={
        hasConflicts && <Button label={t('plan.conflict.confirm')} onPress={handleConfirm} />
      }
    >
      <ScreenScrollView>
        {hasConflicts ? (
          <Banner message={t('plan.conflict.explanation')} />
        ) : (
          <EmptyState
            icon="check"
            tone="success"
            title={t('plan.conflict.empty.title')}
            message={t('plan.conflict.empty.message')}
          />
        )}
        {conflicts.map((conflict) => (
          <ConflictCard
            key={conflict.id}
            conflict={conflict}
            foods={[...draftState.content.foods, ...draftState.remoteDraft.foods]}
            value={getResolution(conflict, resolutionsById)}
            onChange={(resolution) =>
              setResolutionsById({ ...resolutionsById, [conflict.id]: resolution })
            }
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
