import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getAuthorLabel } from '../../utils/entries/authorLabels';
import { formatAverage } from '../../utils/progress/summaryTiles';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { SectionHeader } from '../SectionHeader';
import { ScoreChart } from './ScoreChart';

function AuthorScores({ week, author, members }) {
  const { t } = useTranslation();
  const { authorId, authorName, average, entryCount, dailyScores } = author;
  const name = getAuthorLabel({ createdBy: authorId, authorName }, members);

  return (
    <View style={styles.author}>
      <View>
        <AppText variant="secondaryBold">{t('diary.writtenBy', { name })}</AppText>
        <AppText variant="secondary">
          {t('week.diary.average', { average: formatAverage(average), count: entryCount })}
        </AppText>
      </View>
      <ScoreChart week={week} scale={week.diary.kind} tone="accent" scores={dailyScores} />
    </View>
  );
}

/** One stress or mood chart for each author of `week`. `members` are the profile's. */
export function DiaryAuthorsCard({ week, members }) {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionHeader icon="edit-note" tone="accent" title={t(`diary.kinds.${week.diary.kind}`)} />
      {week.diaryAuthors.length === 0 ? (
        <AppText variant="secondary">{t('week.diary.empty')}</AppText>
      ) : (
        <DividedList>
          {week.diaryAuthors.map((author) => (
            <AuthorScores
              key={String(author.authorId)}
              week={week}
              author={author}
              members={members}
            />
          ))}
        </DividedList>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { gap: spacing.md },
});
