import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ title, error, onRetry }) {
  const { t } = useTranslation();

  return (
    <EmptyState icon="cloud-off" tone="secondary" title={title} message={getErrorMessage(error)}>
      <Button icon="refresh" label={t('common.tryAgain')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
