import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_STEPS_PER_PLAN } from '../../constants/limits';
import { usePlanDraft } from '../../context/PlanDraftContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAnnotatedContent } from '../../hooks/plan/useAnnotatedContent';
import { duplicateStep, findAdjacentStep, moveStep, removeStep } from '../../utils/plan/edits';
import { getStepTitle } from '../../utils/plan/labels';
import { ActionSheet } from '../ActionSheet';
import { ConfirmDialog } from '../ConfirmDialog';
import { PlanList } from './PlanList';
import { renderStepSections } from './stepSections';
import { TemplatesHint } from './TemplatesHint';

const MOVES = [
  { offset: -1, icon: 'arrow-upward', labelKey: 'plan.steps.moveUp' },
  { offset: 1, icon: 'arrow-downward', labelKey: 'plan.steps.moveDown' },
];

export function StepsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { crypto } = useServices();
  const { editor, refetchDraft } = usePlanDraft();
  const { content, getAnnotations } = useAnnotatedContent();
  // The selection outlives `overlay`, so that the title stays during the closing animation.
  const [{ seriesId, title }, setSelection] = useState({});
  const [overlay, setOverlay] = useState(null);

  function openMenu(step) {
    setSelection({ seriesId: step.seriesId, title: getStepTitle(step) });
    setOverlay('menu');
  }

  function runIfBelowLimit(addStep) {
    if (content.steps.length < MAX_STEPS_PER_PLAN) {
      addStep();
    } else {
      showSnackbar(t('plan.steps.limit', { count: MAX_STEPS_PER_PLAN }), 'error-outline');
    }
  }

  function openStepForm(step) {
    navigation.navigate('PlanStepForm', { step });
  }

  function duplicateSelectedStep() {
    editor.updateContent((current) => duplicateStep(current, seriesId, crypto.createUuid()));
  }

  function removeSelectedStep() {
    setOverlay(null);
    editor.updateContent((current) => removeStep(current, seriesId));
  }

  const moves = MOVES.filter(({ offset }) => findAdjacentStep(content.steps, seriesId, offset));
  const actions = [
    ...moves.map(({ offset, icon, labelKey }) => ({
      icon,
      label: t(labelKey),
      onPress: () => editor.updateContent((current) => moveStep(current, seriesId, offset)),
    })),
    {
      icon: 'content-copy',
      label: t('plan.steps.duplicate'),
      onPress: () => runIfBelowLimit(duplicateSelectedStep),
    },
    {
      icon: 'delete-outline',
      label: t('plan.remove'),
      isDestructive: true,
      onPress: () => setOverlay('removal'),
    },
  ];

  return (
    <>
      <PlanList footer={<TemplatesHint />} onRefresh={refetchDraft}>
        {renderStepSections({
          content,
          getAnnotations,
          onStepPress: openStepForm,
          onMenuPress: openMenu,
          onAddPress: (kind) => runIfBelowLimit(() => openStepForm({ kind })),
        })}
      </PlanList>
      <ActionSheet
        isVisible={overlay === 'menu'}
        title={title}
        actions={actions}
        onDismiss={() => setOverlay(null)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={overlay === 'removal'}
        title={t('plan.removeTitle', { name: title })}
        message={t('plan.steps.removeMessage')}
        confirmLabel={t('plan.steps.removeConfirm')}
        onConfirm={removeSelectedStep}
        onCancel={() => setOverlay(null)}
      />
    </>
  );
}
