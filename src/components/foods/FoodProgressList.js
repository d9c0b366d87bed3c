import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STEP_KIND_STYLES } from '../../constants/steps';
import { spacing } from '../../constants/theme';
import { useSubjectType } from '../../context/ActiveProfileContext';
import { useFoodProgressList } from '../../hooks/progress/useFoodProgress';
import { listFoodRows } from '../../utils/progress/foodGroups';
import { describeFoodProgress, describeFoodTarget } from '../../utils/progress/labels';
import { CardSegment, segmentedListStyle } from '../CardSegment';
import { EmptyState } from '../EmptyState';
import { ScreenList } from '../ScreenList';
import { SearchField } from '../SearchField';
import { SectionHeader } from '../SectionHeader';
import { Tag } from '../Tag';
import { FoodRow } from './FoodRow';

const MIN_SEARCHABLE_FOOD_COUNT = 8;

const GROUP_STYLES = {
  explore: STEP_KIND_STYLES.practice,
  safe: STEP_KIND_STYLES.safe,
  unplanned: { icon: 'restaurant', tone: 'neutral' },
};

const FoodProgressRow = memo(function FoodProgressRow({
  profileId,
  food,
  group,
  isFirst,
  isLast,
  subjectType,
  hasTargetTag,
}) {
  const { t } = useTranslation();
  const targetLabel = hasTargetTag && describeFoodTarget(food, 'clinician');

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {isFirst && <SectionHeader title={t(`foods.groups.${group}`)} {...GROUP_STYLES[group]} />}
      <FoodRow
        profileId={profileId}
        food={food}
        level={food.bestLevel}
        subtitle={describeFoodProgress(food, subjectType)}
        footnote={targetLabel && <Tag icon="flag" label={targetLabel} style={styles.target} />}
      />
    </CardSegment>
  );
});

/** A screen body that lists every food of a profile. `hasTargetTags` is for the care team. */
export function FoodProgressList({ profileId, hasTargetTags = false }) {
  const { t } = useTranslation();
  const subjectType = useSubjectType();
  const query = useFoodProgressList(profileId);
  const [searchText, setSearchText] = useState('');
  const foods = query.data ?? [];
  const hasSearchField = foods.length >= MIN_SEARCHABLE_FOOD_COUNT || searchText !== '';

  return (
    <ScreenList
      query={query}
      data={listFoodRows(foods, searchText)}
      keyExtractor={({ food }) => food.foodId}
      renderItem={({ item }) => (
        <FoodProgressRow
          {...item}
          profileId={profileId}
          subjectType={subjectType}
          hasTargetTag={hasTargetTags}
        />
      )}
      contentContainerStyle={segmentedListStyle}
      ListHeaderComponent={
        hasSearchField ? (
          <SearchField label={t('foods.search')} value={searchText} onChangeText={setSearchText} />
        ) : null
      }
      ListHeaderComponentStyle={styles.search}
      errorTitle={t('foods.loadError')}
      emptyState={
        foods.length === 0 ? (
          <EmptyState
            icon="eco"
            tone="success"
            title={t('foods.empty.title')}
            message={t('foods.empty.message')}
          />
        ) : (
          <EmptyState
            icon="search"
            title={t('foods.noMatch.title')}
            message={t('foods.noMatch.message')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.md },
  target: { marginTop: spacing.xs },
});
