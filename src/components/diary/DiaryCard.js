import { useTranslation } from 'react-i18next';

import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { DiaryEntryRow } from './DiaryEntryRow';

export function DiaryCard({ entry, onPress }) {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionHeader icon="edit-note" tone="secondary" title={t('diary.title')} />
      <DiaryEntryRow entry={entry} onPress={onPress} />
    </Card>
  );
}
