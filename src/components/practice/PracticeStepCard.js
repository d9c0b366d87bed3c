import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LevelRing } from '../LevelRing';
import { Tag } from '../Tag';
import { CareTeamText } from '../today/CareTeamText';
import { SafetyNote } from '../today/SafetyNote';

export function PracticeStepCard({ step, safetyNote }) {
  const { t } = useTranslation();
  const { name, targetLevel } = step.food;

  return (
    <Card>
      <View style={styles.header}>
        <LevelRing level={targetLevel} size={84} />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {step.title}
          </AppText>
          <AppText variant="secondary">{name}</AppText>
          <Tag icon="flag" label={t(`levels.exploring.${targetLevel}`)} style={styles.target} />
        </View>
      </View>
      {Boolean(step.instructions) && (
        <CareTeamText label={t('practice.fromCareTeam')} text={step.instructions} />
      )}
      <SafetyNote note={safetyNote} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1 },
  target: { marginTop: 6 },
});
