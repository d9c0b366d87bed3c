import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useProviders } from '../../hooks/explore/useProviders';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { EMPTY_FILTERS, hasActiveFilter } from '../../utils/explore/providerFilters';
import { EmptyState } from '../EmptyState';
import { ScreenList } from '../ScreenList';
import { SectionHeader } from '../SectionHeader';
import { ProviderCard } from './ProviderCard';
import { ProviderFilterBar } from './ProviderFilterBar';

function renderProvider({ item }) {
  return <ProviderCard provider={item} />;
}

/** A Screen's body that searches, filters and lists the providers. */
export function ProviderDirectory() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const appliedFilters = { ...filters, search: useDebouncedValue(filters.search) };
  const isFiltered = hasActiveFilter(appliedFilters);
  // The unfiltered query keeps the filter bar on screen while a filtered request fails.
  const { data: directory } = useProviders();
  const resultsQuery = useProviders(appliedFilters);
  const results = resultsQuery.data;
  const resultsTitle =
    results && !resultsQuery.isPlaceholderData
      ? t('explore.directory.matchCount', { count: results.totalCount })
      : t('explore.directory.matches');
  const emptyReason = isFiltered ? 'noMatches' : 'empty';

  return (
    <ScreenList
      query={resultsQuery}
      data={results?.providers}
      renderItem={renderProvider}
      errorTitle={t('explore.directory.loadError')}
      ListHeaderComponent={
        directory?.totalCount > 0 ? (
          <View style={styles.header}>
            <ProviderFilterBar
              filters={filters}
              specialties={directory.specialties}
              regions={directory.regions}
              onChange={setFilters}
            />
            {isFiltered && (
              <SectionHeader
                title={resultsTitle}
                actionLabel={t('explore.filters.clear')}
                onActionPress={() => setFilters(EMPTY_FILTERS)}
              />
            )}
          </View>
        ) : null
      }
      emptyState={
        <EmptyState
          icon={isFiltered ? 'search' : 'place'}
          title={t(`explore.directory.${emptyReason}.title`)}
          message={t(`explore.directory.${emptyReason}.message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
