import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod/v3';

import { MAX_TAGS_PER_ENTRY, MAX_NOTE_LENGTH } from '../../constants/limits';
import { canSaveToTarget, getEntryVersion, resolveSaveTarget } from '../../utils/entries/diary';
import { createTextSchema, translateIssue } from '../../utils/validation';
import { useCurrentDate } from '../useCurrentDate';
import { useIsOnline } from '../useIsOnline';
import { useDiaryActions } from './useDiary';
import { useEntryForm } from './useEntryForm';
import { useToday } from './useToday';

const diarySchema = z.object({
  score: z.number(translateIssue('diary.emptyScore')),
  tags: z.array(z.string()).max(MAX_TAGS_PER_ENTRY),
  note: createTextSchema(MAX_NOTE_LENGTH),
  editedVersion: z.number().nullable(),
});

function getFormValues(entry) {
  return {
    score: entry?.score ?? null,
    tags: entry?.tags ?? [],
    note: entry?.note ?? '',
    editedVersion: getEntryVersion(entry),
  };
}

function useDiaryDay(profileId, date) {
  const {
    data: day,
    isPlaceholderData,
    isFetching,
    isFetchedAfterMount,
  } = useToday(profileId, date);
  const isAwaitingFirstResponse = isFetching && !isFetchedAfterMount;
  const isLoaded = Boolean(day) && !isPlaceholderData && !isAwaitingFirstResponse;
  return { date, entry: day?.diaryEntry ?? null, isLoaded };
}

/**
 * The form for the user's diary `entry` of `date`. It is usable before that entry has loaded, and
 * takes its values unless the user has already made a change.
 *
 * When a save has warnings, `submitForm()` writes nothing and sets `unconfirmedTarget`, a result of
 * `resolveSaveTarget`. Then `confirmSave()` or `cancelSave()` follows.
 */
export function useDiaryForm(date) {
  const { saveDiaryEntry } = useDiaryActions();
  const { form, profile, commitEntry } = useEntryForm({
    schema: diarySchema,
    defaultValues: getFormValues(null),
  });
  const { isDirty } = form.formState;
  const isOffline = !useIsOnline();
  const openedDay = useDiaryDay(profile.id, date);
  const currentDay = useDiaryDay(profile.id, useCurrentDate());
  const [unconfirmedTarget, setUnconfirmedTarget] = useState(null);
  const entryVersion = getEntryVersion(openedDay.entry);

  const fillUnchangedForm = useEffectEvent(() => {
    if (!isDirty) {
      form.reset(getFormValues(openedDay.entry));
    }
  });
  useEffect(() => fillUnchangedForm(), [entryVersion]);

  async function saveValues({ editedVersion, ...values }, acceptedTarget) {
    const saveTarget = resolveSaveTarget({ openedDay, currentDay, editedVersion, isOffline });
    if (!canSaveToTarget(saveTarget, acceptedTarget)) {
      setUnconfirmedTarget(saveTarget);
      return;
    }
    setUnconfirmedTarget(null);
    const fields = { ...values, profileId: profile.id, date: saveTarget.date };
    await commitEntry(() => saveDiaryEntry(fields, saveTarget.entry));
  }

  return {
    control: form.control,
    profile,
    entry: openedDay.entry,
    unconfirmedTarget,
    submitForm: form.handleSubmit((values) => saveValues(values, null)),
    confirmSave: form.handleSubmit((values) => saveValues(values, unconfirmedTarget)),
    cancelSave: () => setUnconfirmedTarget(null),
  };
}
