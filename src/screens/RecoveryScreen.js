import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';

/** Shown after a render error, and when the stored session cannot be read. */
export function RecoveryScreen({ onRetry }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="healing"
          tone="secondary"
          title={t('recovery.title')}
          message={t('recovery.message')}
        >
          <Button icon="refresh" label={t('common.tryAgain')} onPress={() => onRetry()} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
