import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { FormTextField } from './FormTextField';

/** The optional `note` field of an entry form. */
export function NoteCard({ control, children }) {
  const { t } = useTranslation();

  return (
    <Card>
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('common.noteLabel')}
        placeholder={t('common.notePlaceholder')}
      />
      {children}
    </Card>
  );
}
