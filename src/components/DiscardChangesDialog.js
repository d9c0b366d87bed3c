import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/**
 * Asks before the screen of a changed form (`control`) closes by a button, a gesture or Android's
 * back button. The form's submit handler navigates without the question.
 */
export function DiscardChangesDialog({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={blockedAction !== null}
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
