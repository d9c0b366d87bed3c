import { useTranslation } from 'react-i18next';

import { sortMealLogs } from '../../utils/entries/meals';
import { listDoneChecklistTitles } from '../../utils/progress/history';
import { joinDetails } from '../../utils/text';
import { DividedList } from '../DividedList';
import { IconText } from '../IconText';
import { MealLogRow } from '../meals/MealLogRow';
import { CompletionRow } from './CompletionRow';

/**
 * The meals and steps of a `day` from useHistory, with `children` as further rows.
 * `getPracticePressHandler(completion)` returns undefined for a row that opens nothing.
 */
export function DayEntryList({ day, getPracticePressHandler, children }) {
  const { t } = useTranslation();
  const practiceCompletions = day.completions.filter(({ stepKind }) => stepKind === 'practice');
  const checklistTitles = listDoneChecklistTitles(day.completions);

  return (
    <DividedList>
      {sortMealLogs(day.mealLogs).map((mealLog) => (
        <MealLogRow key={mealLog.id} mealLog={mealLog} />
      ))}
      {practiceCompletions.map((completion) => (
        <CompletionRow
          key={completion.id}
          completion={completion}
          onPress={getPracticePressHandler(completion)}
        />
      ))}
      {children}
      {checklistTitles.length > 0 && (
        <IconText icon="check">
          {t('history.otherSteps', { titles: joinDetails(...checklistTitles) })}
        </IconText>
      )}
    </DividedList>
  );
}
