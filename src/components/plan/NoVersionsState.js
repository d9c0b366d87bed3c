import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

export function NoVersionsState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="history"
      title={t('plan.versions.empty.title')}
      message={t('plan.versions.empty.message')}
    />
  );
}
