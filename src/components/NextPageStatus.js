import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** The end of a list whose infinite `query` has another page. */
export function NextPageStatus({ query }) {
  const { t } = useTranslation();

  return (
    <Button
      isCompact
      variant="surface"
      label={query.isFetchNextPageError ? t('common.retryNextPage') : t('common.showMore')}
      isLoading={query.isFetching}
      onPress={() => query.fetchNextPage()}
    />
  );
}
