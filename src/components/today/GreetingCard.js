import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { formatFullDate } from '../../utils/dateLabels';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { ProfileSwitcher } from './ProfileSwitcher';
import { SafetyNote } from './SafetyNote';

export function GreetingCard({ profile, date, onLogMealPress, onDiaryPress }) {
  const { t } = useTranslation();

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="secondary">{formatFullDate(date)}</AppText>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {t(`today.title.${profile.subjectType}`, { name: profile.displayName })}
          </AppText>
        </View>
        <ProfileSwitcher />
      </View>
      <ButtonRow>
        <Button
          icon="restaurant"
          label={t('today.logMeal')}
          style={styles.mealTile}
          onPress={onLogMealPress}
        />
        <Button
          icon="edit-note"
          label={t('today.diary')}
          style={styles.diaryTile}
          onPress={onDiaryPress}
        />
      </ButtonRow>
      <SafetyNote note={profile.safetyNote} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  mealTile: { borderRadius: radii.field },
  diaryTile: { borderRadius: radii.field, backgroundColor: colors.secondary },
});
