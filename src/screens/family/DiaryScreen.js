import { useTranslation } from 'react-i18next';

import { DiaryChoices } from '../../components/diary/DiaryChoices';
import { DiarySaveDialog } from '../../components/diary/DiarySaveDialog';
import { DiarySyncBanner } from '../../components/diary/DiarySyncBanner';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FormError } from '../../components/FormError';
import { IconText } from '../../components/IconText';
import { NoteCard } from '../../components/NoteCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { useDiaryForm } from '../../hooks/entries/useDiaryForm';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatFullDate } from '../../utils/dateLabels';
import { getDiaryKind } from '../../utils/entries/diary';
import { getProfileLabel } from '../../utils/entries/labels';
import { joinDetails } from '../../utils/text';

/** Writes or edits the user's own diary entry of `route.params.date`. */
export function DiaryScreen({ route }) {
  const { t } = useTranslation();
  const { date } = route.params;
  const isOnline = useIsOnline();
  const diaryForm = useDiaryForm(date);
  const { control, profile, unconfirmedTarget } = diaryForm;
  // Without the delay, a save would show the pending banner during the closing animation.
  const entry = useDebouncedValue(diaryForm.entry);
  const kind = getDiaryKind(profile.subjectType);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('diary.title')}
          subtitle={joinDetails(getProfileLabel(profile), formatFullDate(date))}
        />
      }
      actions={
        <>
          <FormError control={control} />
          <SubmitButton
            control={control}
            label={entry ? t('common.saveChanges') : t('common.save')}
            onPress={diaryForm.submitForm}
          />
        </>
      }
    >
      <ScreenScrollView>
        <DiarySyncBanner entry={entry} />
        <DiaryChoices control={control} kind={kind} />
        <NoteCard control={control}>
          <IconText icon="visibility">{t('diary.readers')}</IconText>
          {!isOnline && !entry && <IconText icon="cloud-off">{t('diary.offlineNotice')}</IconText>}
        </NoteCard>
      </ScreenScrollView>
      <DiscardChangesDialog control={control} />
      {unconfirmedTarget && (
        <DiarySaveDialog
          saveTarget={unconfirmedTarget}
          openedDate={date}
          onConfirm={diaryForm.confirmSave}
          onCancel={diaryForm.cancelSave}
        />
      )}
    </Screen>
  );
}
