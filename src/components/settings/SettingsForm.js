import { useTranslation } from 'react-i18next';

import { DiscardChangesDialog } from '../DiscardChangesDialog';
import { FormError } from '../FormError';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScreenScrollView } from '../ScreenScrollView';
import { SubmitButton } from '../SubmitButton';

/** The screen around the fields (`children`) of a settings form (`control`). */
export function SettingsForm({ title, subtitle, control, onSubmit, children }) {
  const { t } = useTranslation();

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      actions={
        <>
          <FormError control={control} />
          <SubmitButton control={control} label={t('common.save')} onPress={onSubmit} />
        </>
      }
    >
      <ScreenScrollView>{children}</ScreenScrollView>
      <DiscardChangesDialog control={control} />
    </Screen>
  );
}
