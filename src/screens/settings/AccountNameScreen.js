import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { IconText } from '../../components/IconText';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useSession } from '../../context/SessionContext';
import { useUpdateAccount } from '../../hooks/account/useAccount';
import { useRequestForm } from '../../hooks/useRequestForm';
import { createRequiredTextSchema, createTextSchema } from '../../utils/validation';

const SCHEMAS_BY_ROLE = {
  family: z.object({ name: createTextSchema(MAX_NAME_LENGTH) }),
  clinician: z.object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH, 'settings.name.emptyName'),
    title: createTextSchema(MAX_NAME_LENGTH),
  }),
};

export function AccountNameScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { form, submitForm } = useRequestForm({
    schema: SCHEMAS_BY_ROLE[user.role],
    defaultValues: { name: user.name ?? '', title: user.title ?? '' },
    saveValues: useUpdateAccount().mutateAsync,
    successMessage: t('settings.saved'),
  });

  return (
    <FormScreen
      title={t(`settings.name.title.${user.role}`)}
      subtitle={user.email}
      control={form.control}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('settings.name.nameLabel')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
        />
        {user.role === 'clinician' && (
          <FormTextField
            control={form.control}
            name="title"
            label={t('settings.name.titleLabel')}
            placeholder={t('settings.name.titlePlaceholder')}
          />
        )}
        <IconText icon="visibility">{t(`settings.name.audience.${user.role}`)}</IconText>
      </Card>
    </FormScreen>
  );
}
