import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { useUserScope } from '../../context/SessionContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { removeDraftBackup } from '../../services/planDraft/draftBackup';
import { getSaveStatus } from '../../services/planDraft/draftState';
import { ConfirmDialog } from '../ConfirmDialog';

/** Saves before the editor closes, and asks when that save is slow or not possible. */
export function UnsavedDraftDialog() {
  const { t } = useTranslation();
  // The plan's own stack would handle a replayed GO_BACK by closing only its top screen.
  const parentNavigation = useNavigation().getParent();
  const { profile, editor } = usePlanDraft();
  const { preferences } = useUserScope();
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
    // The editor unmounts only after its closing animation, during which it can be opened again.
    removeDraftBackup(preferences, profile.id);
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
