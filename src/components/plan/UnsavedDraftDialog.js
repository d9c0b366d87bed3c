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
  // The plan's own stack would handle a replayed GO_BACK by closing only its top screen.
  const parentNavigation = useNavigation().getParent();
  const { editor, backup } = usePlanDraft();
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
      parentNavigation.dispatch(blockedAction);
    }
  }, [blockedAction, isSaved, parentNavigation]);

  function leaveEditor() {
    backup.discardBackup();
    setBlockedAction(null);
    parentNavigation.dispatch(blockedAction);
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
