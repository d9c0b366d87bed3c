import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ChangeList } from '../../components/plan/ChangeList';
import { DraftNotice } from '../../components/plan/DraftNotice';
import { ProblemsCard } from '../../components/plan/ProblemsCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { usePublishDraft } from '../../hooks/plan/useDraftActions';
import { getSaveStatus, listDraftChanges } from '../../services/planDraft/draftState';
import { getErrorMessage } from '../../utils/errorMessages';

export function PlanReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { profile } = usePlanDraft();
  const draftState = useDraftState((state) => state);
  const { publishDraft, isPublishing, problems, error } = usePublishDraft(handlePublished);
  const { content, savedDraft } = draftState;
  const changes = listDraftChanges(draftState);
  const isSaveBlocked = ['conflict', 'invalid'].includes(getSaveStatus(draftState));

  function handlePublished(plan) {
    showSnackbar(t('plan.review.success', { version: plan.version }));
    navigation.getParent().goBack();
  }

  const header = (
    <ScreenHeader
      title={t('plan.review.title')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
    />
  );

  if (changes.length === 0) {
    return (
      <Screen header={header}>
        <ScreenScrollView>
          <EmptyState
            icon="check"
            tone="success"
            title={t('plan.review.empty.title')}
            message={t('plan.review.empty.message')}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      actions={
        <>
          {error && !isSaveBlocked ? (
            <ErrorBanner message={getErrorMessage(error)} />
          ) : (
            <DraftNotice />
          )}
          <Button
            icon="send"
            label={t('plan.review.publish', { version: savedDraft.version })}
            isLoading={isPublishing}
            isDisabled={isSaveBlocked || problems.length > 0}
            onPress={publishDraft}
          />
        </>
      }
    >
      <ChangeList
        changes={changes}
        activePlan={savedDraft.activePlan}
        content={content}
        header={problems.length > 0 && <ProblemsCard content={content} problems={problems} />}
        footer={
          <>
            <Banner tone="primary" message={t(`plan.review.effect.${profile.status}`)} />
            <Button
              isCompact
              variant="text"
              icon="visibility"
              label={t('plan.preview.action')}
              onPress={() => navigation.navigate('PlanPreview')}
            />
          </>
        }
      />
    </Screen>
  );
}
