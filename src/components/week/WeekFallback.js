import { useTranslation } from 'react-i18next';

import { Card } from '../Card';
import { QueryFallback } from '../QueryFallback';
import { SkeletonBlock, SkeletonCard } from '../Skeleton';
import { SummaryTilesSkeleton } from '../SummaryTiles';

/** The loading and error states of a week's `query`. */
export function WeekFallback({ query }) {
  const { t } = useTranslation();

  return (
    <QueryFallback
      query={query}
      errorTitle={t('week.loadError')}
      skeleton={
        <>
          <SummaryTilesSkeleton />
          <SkeletonCard rowCount={2} />
          <Card>
            <SkeletonBlock width="55%" height={18} />
            <SkeletonBlock width="100%" height={132} />
          </Card>
        </>
      }
    />
  );
}
