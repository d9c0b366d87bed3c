import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getSaveStatus } from '../../services/planDraft/draftState';
import { ConfirmDialog } from '../ConfirmDialog';

/** Saves before the editor closes, and asks when that save is slow or not possible. */
export function UnsavedDraftDialog() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editor } = usePlanDraft();
  const saveStatus = useDraftState(getSaveStatus);
  const [blockedAction, setBlockedAction] = useState(null);
  const isSaved = saveStatus === 'saved';
  const isBlocked = blockedAction !== null && !isSaved;
  const isSaveSlow = useDebouncedValue(isBlocked);

  usePreventRemove(!isSaved, ({ data }) => {
    setBlockedAction(data.action);
    editor.saveDraft();
  });

  useEffect(() => {
    if (blockedAction && isSaved) {
      navigation.dispatch(blockedAction);
    }
  }, [blockedAction, isSaved, navigation]);

  function leaveEditor() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={isBlocked && (saveStatus !== 'saving' || isSaveSlow)}
      title={t('common.discardChanges.title')}
      message={t('plan.leaveMessage')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      onConfirm={leaveEditor}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
