import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../Card';
import { IconText } from '../IconText';
import { LevelPicker } from '../LevelPicker';

/** The `targetLevel` field of the food form. `recentLevel` is null without a recent offer. */
export function TargetLevelCard({ control, recentLevel }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'targetLevel' });

  return (
    <Card>
      <LevelPicker
        label={t('plan.foodForm.target')}
        labelVariant="cardTitle"
        value={value}
        errorMessage={error?.message}
        onChange={onChange}
      />
      {recentLevel !== null && (
        <IconText icon="history">
          {t('plan.foodForm.recentBest', { level: t(`levels.inline.${recentLevel}`) })}
        </IconText>
      )}
    </Card>
  );
}
