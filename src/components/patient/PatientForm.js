import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { useRequestForm } from '../../hooks/useRequestForm';
import { createRequiredTextSchema, createTextSchema, translateIssue } from '../../utils/validation';
import { Card } from '../Card';
import { FormScreen } from '../FormScreen';
import { FormTextField } from '../FormTextField';
import { FormChoiceField } from './FormChoiceField';

const AGE_BANDS = ['child', 'teen', 'adult'];
const SUBJECT_TYPES = ['dependent', 'self'];

const patientSchema = z.object({
  displayName: createRequiredTextSchema(MAX_NAME_LENGTH, 'patient.form.emptyName'),
  ageBand: z.enum(AGE_BANDS, translateIssue('patient.form.emptyAgeBand')),
  subjectType: z.enum(SUBJECT_TYPES).nullable(),
  safetyNote: createTextSchema(MAX_NOTE_LENGTH),
});

function getSubjectTypeHintKey(profile) {
  if (!profile?.activatedDate) {
    return 'patient.form.subjectTypeHints.unconfirmed';
  }
  if (profile.members.length > 1) {
    return 'patient.form.subjectTypeHints.locked';
  }
  return 'patient.form.subjectTypeHints.editable';
}

function getChangedValues(values, defaultValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== defaultValues[name]),
  );
}

/**
 * The screen that edits `profile`, or a new patient without one. `onSubmit` receives all `values`
 * and the `changedValues`. See `useRequestForm` for `successMessage` and `onSuccess`.
 */
export function PatientForm({ profile, title, submitLabel, successMessage, onSubmit, onSuccess }) {
  const { t } = useTranslation();
  const { form, submitForm } = useRequestForm({
    schema: patientSchema,
    defaultValues: {
      displayName: profile?.displayName ?? '',
      ageBand: profile?.ageBand ?? null,
      subjectType: profile?.subjectType ?? null,
      safetyNote: profile?.safetyNote ?? '',
    },
    saveValues: (values) =>
      onSubmit({ values, changedValues: getChangedValues(values, form.formState.defaultValues) }),
    successMessage,
    onSuccess,
  });
  const { control } = form;

  return (
    <FormScreen
      variant="close"
      title={title}
      subtitle={profile?.displayName}
      control={control}
      submitLabel={submitLabel}
      onSubmit={submitForm}
    >
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          label={t('patient.form.nameLabel')}
          hint={t('patient.form.nameHint')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormChoiceField
          control={control}
          name="ageBand"
          label={t('patient.form.ageBandLabel')}
          options={AGE_BANDS.map((value) => ({ value, label: t(`patient.ageBands.${value}`) }))}
        />
      </Card>
      <Card>
        <FormChoiceField
          control={control}
          name="subjectType"
          label={t('patient.form.subjectTypeLabel')}
          hint={t(getSubjectTypeHintKey(profile))}
          options={SUBJECT_TYPES.map((value) => ({
            value,
            label: t(`patient.form.subjectTypes.${value}`),
          }))}
          isDisabled={profile?.members.length > 1}
        />
      </Card>
      <Card>
        <FormTextField
          multiline
          control={control}
          name="safetyNote"
          label={t('patient.form.safetyNoteLabel')}
          placeholder={t('patient.form.safetyNotePlaceholder')}
          hint={t('patient.form.safetyNoteHint')}
        />
      </Card>
    </FormScreen>
  );
}
