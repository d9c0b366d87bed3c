import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_TAGS_PER_ENTRY } from '../../constants/limits';
import { listTagOptions } from '../../utils/entries/diary';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { SectionHeader } from '../SectionHeader';
import { WrapRow } from '../WrapRow';

/** The `tags` field of the diary form, with the options of the diary `kind`. */
export function DiaryTagsCard({ control, kind }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'tags' });
  const selectedTags = field.value;
  const counts = { selectedCount: selectedTags.length, maxCount: MAX_TAGS_PER_ENTRY };
  const isAtLimit = selectedTags.length >= MAX_TAGS_PER_ENTRY;

  function toggleTag(tag) {
    const otherTags = selectedTags.filter((selectedTag) => selectedTag !== tag);
    field.onChange(selectedTags.includes(tag) ? otherTags : [...otherTags, tag]);
  }

  return (
    <Card>
      <SectionHeader
        title={t('diary.tagsQuestion')}
        trailing={
          <AppText variant="secondary">
            {selectedTags.length === 0 ? t('diary.tagLimit', counts) : t('diary.tagCount', counts)}
          </AppText>
        }
      />
      <WrapRow role="group" aria-label={t('diary.tagsQuestion')}>
        {listTagOptions(kind, selectedTags).map((tag) => (
          <Chip
            key={tag}
            label={tag}
            isSelected={selectedTags.includes(tag)}
            isDisabled={isAtLimit && !selectedTags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </WrapRow>
    </Card>
  );
}
