import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getSaveStatus } from '../../services/planDraft/draftState';
import { getErrorMessage } from '../../utils/errorMessages';
import { Banner } from '../Banner';

/** Says why the draft is not saved, or that a merge changed it. A press opens the remedy. */
export function DraftNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editor } = usePlanDraft();
  const saveStatus = useDraftState(getSaveStatus);
  const saveError = useDraftState((state) => state.saveError);
  const hasMergedChanges = useDraftState((state) => state.hasMergedChanges);

  function getBannerProps() {
    if (saveStatus === 'conflict') {
      return {
        icon: 'call-merge',
        message: t('plan.notices.conflict'),
        onPress: () => navigation.navigate('PlanConflict'),
      };
    }
    if (saveStatus === 'invalid') {
      return {
        icon: 'error-outline',
        message: t('plan.notices.invalid'),
        onPress: () => navigation.popTo('PlanEditor', { tab: 'routine' }),
      };
    }
    if (saveStatus === 'error') {
      const message =
        getErrorCode(saveError) === 'network_unavailable'
          ? t('plan.notices.offline')
          : t('plan.notices.error', { reason: getErrorMessage(saveError) });
      return { icon: 'sync-problem', message, onPress: () => editor.saveDraft() };
    }
    if (hasMergedChanges) {
      return { icon: 'call-merge', tone: 'primary', message: t('plan.notices.merged') };
    }
    return null;
  }

  const bannerProps = getBannerProps();
  useAnnouncement(bannerProps?.message);

  return bannerProps && <Banner {...bannerProps} />;
}
