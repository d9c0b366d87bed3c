import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { PlanFormLayout } from '../../components/plan/PlanFormLayout';
import { TemplateTextFields } from '../../components/plan/TemplateTextFields';
import { usePlanDraft } from '../../context/PlanDraftContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useCreatePlanTemplate } from '../../hooks/plan/usePlanTemplates';
import { getErrorMessage } from '../../utils/errorMessages';
import { templateTextSchema } from '../../utils/plan/schemas';
import { buildTemplate, getTemplateText } from '../../utils/plan/templates';

/** Saves the draft, as it was when the screen opened, as a template with edited text. */
export function PlanTemplateFormScreen({ navigation }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { editor } = usePlanDraft();
  const [content] = useState(() => editor.getState().content);
  const createMutation = useCreatePlanTemplate();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(templateTextSchema),
    defaultValues: getTemplateText(content),
  });

  async function submitTemplate(text) {
    try {
      await createMutation.mutateAsync(buildTemplate(content, text));
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
      return;
    }
    showSnackbar(t('plan.templateForm.success'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <PlanFormLayout
      control={control}
      title={t('plan.menu.saveTemplate')}
      subtitle={t('plan.templates.subtitle')}
      submitLabel={t('plan.templateForm.save')}
      onSubmit={handleSubmit(submitTemplate)}
    >
      <Banner icon="groups" message={t('plan.templateForm.notice')} />
      <TemplateTextFields control={control} content={content} />
    </PlanFormLayout>
  );
}
