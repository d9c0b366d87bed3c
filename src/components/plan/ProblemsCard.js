import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { findFood } from '../../utils/plan/content';
import { getStepTitle } from '../../utils/plan/labels';
import { getProblemItemId } from '../../utils/plan/problems';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';

/** Lists the `problems` of `content`. Each row opens the form of its food or step. */
export function ProblemsCard({ content, problems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderProblem(problem) {
    const food = findFood(content.foods, problem.foodId);
    const step = content.steps.find(({ seriesId }) => seriesId === problem.seriesId);

    function openForm() {
      if (food) {
        navigation.navigate('PlanFoodForm', { food });
      } else {
        navigation.navigate('PlanStepForm', { step });
      }
    }

    return (
      <ListRow
        key={`${getProblemItemId(problem)}:${problem.code}`}
        title={food ? food.name : getStepTitle(step)}
        subtitle={t(`plan.problems.${problem.code}`)}
        onPress={openForm}
      />
    );
  }

  return (
    <Card>
      <SectionHeader
        icon="error-outline"
        tone="accent"
        title={t('plan.review.problems', { count: problems.length })}
      />
      <DividedList>{problems.map(renderProblem)}</DividedList>
    </Card>
  );
}
