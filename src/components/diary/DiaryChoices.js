import { memo } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../Card';
import { ScorePicker } from '../ScorePicker';
import { DiaryTagsCard } from './DiaryTagsCard';

/** The diary form's score and tags. Memoized, because a save renders the screen several times. */
export const DiaryChoices = memo(function DiaryChoices({ control, kind }) {
  const { t } = useTranslation();

  return (
    <>
      <Card>
        <Controller
          control={control}
          name="score"
          render={({ field, fieldState }) => (
            <ScorePicker
              label={t(`diary.scoreQuestion.${kind}`)}
              scale={kind}
              value={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <DiaryTagsCard control={control} kind={kind} />
    </>
  );
});
