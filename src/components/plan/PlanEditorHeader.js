import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { getSaveStatus, hasDraft } from '../../services/planDraft/draftState';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';
import { WrapRow } from '../WrapRow';
import { PlanMenu } from './PlanMenu';

function describeDraftStatus(state) {
  const { version, activePlan } = state.savedDraft;
  if (hasDraft(state)) {
    return t([`plan.status.${getSaveStatus(state)}`, 'plan.status.unsaved'], { version });
  }
  return activePlan
    ? t('plan.status.active', { version: activePlan.version })
    : t('plan.status.unpublished');
}

export function PlanEditorHeader({ children }) {
  const navigation = useNavigation();
  const { profile } = usePlanDraft();
  const subtitle = useDraftState(describeDraftStatus);

  return (
    <ScreenHeader
      title={t('plan.title', { name: profile.displayName })}
      subtitle={subtitle}
      trailing={
        <WrapRow>
          <IconButton
            icon="visibility"
            label={t('plan.preview.action')}
            onPress={() => navigation.navigate('PlanPreview')}
          />
          <PlanMenu />
        </WrapRow>
      }
    >
      {children}
    </ScreenHeader>
  );
}
