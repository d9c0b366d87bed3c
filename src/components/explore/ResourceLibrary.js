import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResources } from '../../hooks/explore/useResources';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ChipRadioGroup } from '../ChipRadioGroup';
import { EmptyState } from '../EmptyState';
import { QueryFallback } from '../QueryFallback';
import { ScreenScrollView } from '../ScreenScrollView';
import { SkeletonCard } from '../Skeleton';
import { ResourceRows } from './ResourceRows';

/** A Screen's body that lists the articles. `children` render above them. */
export function ResourceLibrary({ children }) {
  const { t } = useTranslation();
  const resourcesQuery = useResources();
  const resources = resourcesQuery.data;

  return (
    <ScreenScrollView onRefresh={resourcesQuery.refetch}>
      {children}
      {!resources && (
        <QueryFallback
          query={resourcesQuery}
          errorTitle={t('explore.resources.loadError')}
          skeleton={<SkeletonCard rowCount={5} />}
        />
      )}
      {resources?.length === 0 && (
        <EmptyState
          icon="menu-book"
          title={t('explore.resources.empty.title')}
          message={t('explore.resources.empty.message')}
        />
      )}
      {resources?.length > 0 && <FilterableResources resources={resources} />}
    </ScreenScrollView>
  );
}

function FilterableResources({ resources }) {
  const { t } = useTranslation();
  const [selectedTopic, setSelectedTopic] = useState(null);
  const topics = [...new Set(resources.map(({ topic }) => topic))];
  // A refetch can remove the last article of the selected topic.
  const activeTopic = topics.includes(selectedTopic) ? selectedTopic : null;

  return (
    <>
      <ChipRadioGroup label={t('explore.resources.topic')}>
        {[null, ...topics].map((topic) => (
          <Chip
            key={String(topic)}
            role="radio"
            label={topic ?? t('explore.resources.allTopics')}
            isSelected={topic === activeTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </ChipRadioGroup>
      <Card>
        <ResourceRows
          resources={resources.filter(({ topic }) => !activeTopic || topic === activeTopic)}
        />
      </Card>
    </>
  );
}
