import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { sortMealLogs } from '../../utils/entries/meals';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { MealLogRow } from '../meals/MealLogRow';
import { SectionHeader } from '../SectionHeader';

export function MealLogsCard({ title, mealLogs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <SectionHeader
        icon="restaurant"
        title={title}
        actionLabel={t('today.history')}
        onActionPress={() => navigation.navigate('History')}
      />
      {mealLogs.length === 0 ? (
        <AppText variant="secondary">{t('today.noMeals')}</AppText>
      ) : (
        <DividedList>
          {sortMealLogs(mealLogs).map((mealLog) => (
            <MealLogRow key={mealLog.id} mealLog={mealLog} />
          ))}
        </DividedList>
      )}
    </Card>
  );
}
