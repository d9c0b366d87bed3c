import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FOOD_CATEGORY_STYLES } from '../../constants/plans';
import { STEP_KIND_STYLES } from '../../constants/steps';
import { colors } from '../../constants/theme';
import { usePlanDraft } from '../../context/PlanDraftContext';
import { formatWeekdays } from '../../utils/plan/labels';
import { hasNameMention } from '../../utils/plan/templates';
import { joinDetails } from '../../utils/text';
import { Card } from '../Card';
import { FormTextField } from '../FormTextField';
import { IconText } from '../IconText';
import { SectionHeader } from '../SectionHeader';

/** The fields of `templateTextSchema` for `content`. */
export function TemplateTextFields({ control, content }) {
  const { t } = useTranslation();

  return (
    <>
      <Card>
        <TemplateTextField
          control={control}
          name="name"
          label={t('plan.templateForm.name')}
          placeholder={t('plan.templateForm.namePlaceholder')}
        />
        <TemplateTextField
          multiline
          control={control}
          name="routineText"
          label={t('plan.routine.title')}
        />
      </Card>
      {content.foods.length > 0 && (
        <Card>
          <SectionHeader {...FOOD_CATEGORY_STYLES.explore} title={t('plan.tabs.foods')} />
          {content.foods.map((food, index) => (
            <TemplateTextField
              key={food.foodId}
              control={control}
              name={`foods.${index}.name`}
              label={t('plan.templateForm.foodName', { number: index + 1 })}
            />
          ))}
        </Card>
      )}
      {content.steps.map((step, index) => (
        <Card key={step.seriesId}>
          <SectionHeader
            {...STEP_KIND_STYLES[step.kind]}
            title={joinDetails(t(`plan.kinds.${step.kind}`), formatWeekdays(step.weekdays))}
          />
          <TemplateTextField
            control={control}
            name={`steps.${index}.title`}
            label={t('plan.templateForm.stepTitle', { number: index + 1 })}
          />
          <TemplateTextField
            multiline
            control={control}
            name={`steps.${index}.instructions`}
            label={t('plan.templateForm.stepInstructions', { number: index + 1 })}
          />
        </Card>
      ))}
    </>
  );
}

/** A FormTextField that warns while its text contains the patient's name. */
function TemplateTextField({ control, name, ...textFieldProps }) {
  const { t } = useTranslation();
  const { profile } = usePlanDraft();
  const text = useWatch({ control, name });

  return (
    <>
      <FormTextField control={control} name={name} {...textFieldProps} />
      {hasNameMention(text, profile.displayName) && (
        <IconText icon="privacy-tip" variant="secondaryBold" color={colors.warning}>
          {t('plan.templateForm.nameMention')}
        </IconText>
      )}
    </>
  );
}
