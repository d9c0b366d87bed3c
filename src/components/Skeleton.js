import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { Card } from './Card';

/** A screen's loading state. `children` default to two cards of rows. */
export function Skeleton({ children }) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {children ?? (
        <>
          <SkeletonCard rowCount={2} />
          <SkeletonCard rowCount={3} />
        </>
      )}
    </View>
  );
}

export function SkeletonBlock({ width, height, style }) {
  return <View style={[styles.block, { width, height }, style]} />;
}

export function SkeletonCard({ rowCount }) {
  return (
    <Card style={styles.card}>
      <SkeletonBlock width="45%" height={18} />
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={48} height={48} style={styles.circle} />
          <View style={styles.lines}>
            <SkeletonBlock width="50%" height={14} />
            <SkeletonBlock width="72%" height={12} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radii.field, backgroundColor: colors.neutralContainer },
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: { borderRadius: radii.full },
  lines: { flex: 1, gap: spacing.sm },
});
