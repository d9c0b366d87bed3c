import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { IconText } from '../../components/IconText';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useSession } from '../../context/SessionContext';
import { useUpdateClinic } from '../../hooks/account/useAccount';
import { useRequestForm } from '../../hooks/useRequestForm';
import { createTextSchema } from '../../utils/validation';

const replyHoursSchema = z.object({ replyHours: createTextSchema(MAX_NAME_LENGTH) });

export function ReplyHoursScreen() {
  const { t } = useTranslation();
  const { clinic } = useSession().user;
  const { form, submitForm } = useRequestForm({
    schema: replyHoursSchema,
    defaultValues: { replyHours: clinic.replyHours ?? '' },
    saveValues: useUpdateClinic().mutateAsync,
    successMessage: t('settings.saved'),
  });

  return (
    <FormScreen
      title={t('settings.replyHours.title')}
      subtitle={clinic.name}
      control={form.control}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="replyHours"
          label={t('settings.replyHours.label')}
          placeholder={t('settings.replyHours.placeholder')}
        />
        <IconText icon="visibility">{t('settings.replyHours.audience')}</IconText>
      </Card>
    </FormScreen>
  );
}
