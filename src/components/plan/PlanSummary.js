import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STEP_KIND_STYLES } from '../../constants/steps';
import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { renderFoodSections } from './foodSections';
import { PlanList } from './PlanList';
import { renderStepSections } from './stepSections';

/** A Screen's body with the whole `content` of a published version or a template, read-only. */
export function PlanSummary({ content, header }) {
  const { t } = useTranslation();

  return (
    <PlanList tabIndex={0} header={header}>
      {Boolean(content.routineText) && (
        <Card style={styles.routine}>
          <SectionHeader {...STEP_KIND_STYLES.routine} title={t('plan.routine.title')} />
          <AppText>{content.routineText}</AppText>
        </Card>
      )}
      <AppText role="heading" variant="cardTitle" style={styles.heading}>
        {t('plan.foodCount', { count: content.foods.length })}
      </AppText>
      {renderFoodSections({ foods: content.foods })}
      <AppText role="heading" variant="cardTitle" style={styles.heading}>
        {t('plan.stepCount', { count: content.steps.length })}
      </AppText>
      {renderStepSections({ content })}
    </PlanList>
  );
}

const styles = StyleSheet.create({
  routine: { marginBottom: spacing.md },
  heading: { margin: spacing.xs, marginBottom: spacing.md },
});
