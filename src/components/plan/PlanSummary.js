import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STEP_KIND_STYLES } from '../../constants/steps';
import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { FoodSections } from './FoodSections';
import { StepSections } from './StepSections';

/** The whole `content` of a published version or a template, read-only. */
export function PlanSummary({ content }) {
  const { t } = useTranslation();

  return (
    <>
      {Boolean(content.routineText) && (
        <Card>
          <SectionHeader {...STEP_KIND_STYLES.routine} title={t('plan.routine.title')} />
          <AppText>{content.routineText}</AppText>
        </Card>
      )}
      <AppText role="heading" variant="cardTitle" style={styles.heading}>
        {t('plan.foodCount', { count: content.foods.length })}
      </AppText>
      <FoodSections foods={content.foods} />
      <AppText role="heading" variant="cardTitle" style={styles.heading}>
        {t('plan.stepCount', { count: content.steps.length })}
      </AppText>
      <StepSections content={content} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
