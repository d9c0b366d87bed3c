import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/FormScreen';
import { TemplateTextFields } from '../../components/plan/TemplateTextFields';
import { usePlanDraft } from '../../context/PlanDraftContext';
import { useCreatePlanTemplate } from '../../hooks/plan/usePlanTemplates';
import { useRequestForm } from '../../hooks/useRequestForm';
import { templateTextSchema } from '../../utils/plan/schemas';
import { buildTemplate, getTemplateText } from '../../utils/plan/templates';

/** Saves the draft, as it was when the screen opened, as a template with edited text. */
export function PlanTemplateFormScreen() {
  const { t } = useTranslation();
  const { editor } = usePlanDraft();
  const [content] = useState(() => editor.getState().content);
  const createMutation = useCreatePlanTemplate();
  const { form, submitForm } = useRequestForm({
    schema: templateTextSchema,
    defaultValues: getTemplateText(content),
    saveValues: (text) => createMutation.mutateAsync(buildTemplate(content, text)),
    successMessage: t('plan.templateForm.success'),
  });
  const { control } = form;

  return (
    <FormScreen
      variant="close"
      control={control}
      title={t('plan.menu.saveTemplate')}
      subtitle={t('plan.templates.subtitle')}
      submitLabel={t('plan.templateForm.save')}
      onSubmit={submitForm}
    >
      <Banner icon="groups" message={t('plan.templateForm.notice')} />
      <TemplateTextFields control={control} content={content} />
    </FormScreen>
  );
}
