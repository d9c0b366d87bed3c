import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FormError } from '../../components/FormError';
import { LevelPicker } from '../../components/LevelPicker';
import { NoteCard } from '../../components/NoteCard';
import { LastPracticeResult } from '../../components/practice/LastPracticeResult';
import { PracticeStepCard } from '../../components/practice/PracticeStepCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { useCompletionActions } from '../../hooks/entries/useCompletions';
import { useEntryForm } from '../../hooks/entries/useEntryForm';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatRelativeDate } from '../../utils/dateLabels';
import { joinDetails } from '../../utils/text';
import { createTextSchema, translateIssue } from '../../utils/validation';

const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

// Parsing drops `levelReached` from a skipped step.
const practiceSchema = z.discriminatedUnion('state', [
  z.object({
    state: z.literal('done'),
    levelReached: z.number(translateIssue('practice.emptyLevel')),
    note: noteSchema,
  }),
  z.object({ state: z.literal('skipped'), note: noteSchema }),
]);

/**
 * Records the user's `completion` of `step` on `date`. The route holds the whole step, so the form
 * stays usable when the care team publishes a plan without it.
 */
export function PracticeScreen({ route }) {
  const { t } = useTranslation();
  const { date, step, completion } = route.params;
  const currentDate = useCurrentDate();
  const { saveCompletion, deleteCompletion } = useCompletionActions();
  const { form, profile, commitEntry, commitDeletion } = useEntryForm({
    schema: practiceSchema,
    defaultValues: {
      state: 'done',
      levelReached: completion?.levelReached ?? null,
      note: completion?.note ?? '',
    },
  });
  const { control } = form;

  const submitForm = form.handleSubmit((values) =>
    commitEntry(() =>
      saveCompletion(
        { ...values, profileId: profile.id, date, step, foodName: step.food.name },
        completion,
      ),
    ),
  );

  function submitState(state) {
    form.setValue('state', state);
    submitForm();
  }

  function undoCompletion() {
    form.reset();
    commitDeletion(() => deleteCompletion(completion), t('practice.undone'));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('practice.title')}
          subtitle={joinDetails(
            t(`practice.subtitle.${profile.subjectType}`, { name: profile.displayName }),
            date !== currentDate && formatRelativeDate(date, currentDate),
          )}
          trailing={
            completion && (
              <Button
                isCompact
                variant="surface"
                icon="undo"
                label={t('practice.undo')}
                onPress={undoCompletion}
              />
            )
          }
        />
      }
      actions={
        <>
          <FormError control={control} />
          <ButtonRow>
            <Button
              variant="surface"
              label={t('practice.skip')}
              onPress={() => submitState('skipped')}
            />
            <Button icon="check" label={t('common.done')} onPress={() => submitState('done')} />
          </ButtonRow>
        </>
      }
    >
      <ScreenScrollView>
        <PracticeStepCard step={step} safetyNote={profile.safetyNote} />
        <Card>
          <Controller
            control={control}
            name="levelReached"
            render={({ field, fieldState }) => (
              <LevelPicker
                label={t('practice.levelQuestion')}
                labelVariant="cardTitle"
                value={field.value}
                targetLevel={step.food.targetLevel}
                errorMessage={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <LastPracticeResult profileId={profile.id} date={date} step={step} />
        </Card>
        <NoteCard control={control} />
      </ScreenScrollView>
      <DiscardChangesDialog control={control} />
    </Screen>
  );
}
