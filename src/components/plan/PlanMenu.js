import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftState } from '../../context/PlanDraftContext';
import { useDiscardDraft } from '../../hooks/plan/useDraftActions';
import { hasDraft, isDraftEmpty } from '../../services/planDraft/draftState';
import { ActionSheet } from '../ActionSheet';
import { ConfirmMutationDialog } from '../ConfirmMutationDialog';
import { IconButton } from '../IconButton';

export function PlanMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = useDraftState(isDraftEmpty);
  const canDiscard = useDraftState(hasDraft);
  const discardMutation = useDiscardDraft();
  const [overlay, setOverlay] = useState(null);

  const actions = [
    {
      icon: 'history',
      label: t('plan.versions.title'),
      onPress: () => navigation.navigate('PlanVersions'),
    },
    {
      icon: 'library-books',
      label: t('plan.menu.startFromTemplate'),
      onPress: () => navigation.navigate('PlanTemplates'),
    },
    !isEmpty && {
      icon: 'library-add',
      label: t('plan.menu.saveTemplate'),
      onPress: () => navigation.navigate('PlanTemplateForm'),
    },
    canDiscard && {
      icon: 'delete-outline',
      label: t('plan.menu.discard'),
      isDestructive: true,
      onPress: () => setOverlay('discard'),
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('plan.menu.title')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isVisible={overlay === 'menu'}
        title={t('plan.menu.title')}
        actions={actions}
        onDismiss={() => setOverlay(null)}
      />
      <ConfirmMutationDialog
        isDestructive
        isVisible={overlay === 'discard'}
        title={t('plan.discard.title')}
        message={t('plan.discard.message')}
        confirmLabel={t('plan.discard.confirm')}
        mutation={discardMutation}
        successMessage={t('plan.discard.success')}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}
