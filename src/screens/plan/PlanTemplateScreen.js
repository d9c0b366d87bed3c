import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconButton } from '../../components/IconButton';
import { PlanSummary } from '../../components/plan/PlanSummary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors } from '../../constants/theme';
import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useApplyTemplate } from '../../hooks/plan/useDraftActions';
import { useDeletePlanTemplate } from '../../hooks/plan/usePlanTemplates';
import { isDraftEmpty } from '../../services/planDraft/draftState';
import { getErrorMessage } from '../../utils/errorMessages';
import { getTemplateContent } from '../../utils/plan/templates';

export function PlanTemplateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { template } = route.params;
  const showSnackbar = useSnackbar();
  const { profile } = usePlanDraft();
  const isEmpty = useDraftState(isDraftEmpty);
  const applyMutation = useApplyTemplate();
  const deleteMutation = useDeletePlanTemplate();
  const [dialog, setDialog] = useState(null);

  function closeDialog() {
    setDialog(null);
    deleteMutation.reset();
  }

  function applyTemplate() {
    setDialog(null);
    applyMutation.mutate(template.id, {
      onSuccess: () => {
        showSnackbar(t('plan.templates.applied'));
        navigation.popTo('PlanEditor');
      },
    });
  }

  function deleteTemplate() {
    deleteMutation.mutate(template, {
      onSuccess: () => {
        setDialog(null);
        showSnackbar(t('plan.templates.deleted'));
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={template.name}
          subtitle={template.authorName}
          trailing={
            <IconButton
              icon="delete-outline"
              color={colors.accent}
              label={t('plan.templates.delete')}
              onPress={() => setDialog('delete')}
            />
          }
        />
      }
      actions={
        <>
          <ErrorBanner message={getErrorMessage(applyMutation.error)} />
          <Button
            label={t('plan.templates.use')}
            isLoading={applyMutation.isPending}
            onPress={isEmpty ? applyTemplate : () => setDialog('replace')}
          />
        </>
      }
    >
      <PlanSummary content={getTemplateContent(template)} />
      <ConfirmDialog
        isVisible={dialog === 'replace'}
        title={t('plan.templates.replace.title')}
        message={t('plan.templates.replace.message', { name: profile.displayName })}
        confirmLabel={t('plan.templates.replace.confirm')}
        onConfirm={applyTemplate}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={dialog === 'delete'}
        title={t('plan.templates.deleteTitle', { name: template.name })}
        message={t('plan.templates.deleteMessage')}
        errorMessage={getErrorMessage(deleteMutation.error)}
        confirmLabel={t('common.delete')}
        isLoading={deleteMutation.isPending}
        onConfirm={deleteTemplate}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
