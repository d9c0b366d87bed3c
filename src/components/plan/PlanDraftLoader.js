import { useTranslation } from 'react-i18next';

import { PlanDraftProvider } from '../../context/PlanDraftContext';
import { useServerDraft } from '../../hooks/plan/usePlans';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScreenScrollView } from '../ScreenScrollView';

/** Renders `children` in a PlanDraftProvider, or a screen for loading or an error. */
export function PlanDraftLoader({ profile, children }) {
  const { t } = useTranslation();
  const draftQuery = useServerDraft(profile.id);

  if (draftQuery.data) {
    return (
      <PlanDraftProvider key={profile.id} profile={profile} draftQuery={draftQuery}>
        {children}
      </PlanDraftProvider>
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('plan.title', { name: profile.displayName })} />}>
      <ScreenScrollView>
        <QueryFallback query={draftQuery} errorTitle={t('plan.loadError')} />
      </ScreenScrollView>
    </Screen>
  );
}
