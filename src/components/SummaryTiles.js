import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { SkeletonBlock } from './Skeleton';

const TILE_HEIGHT = 68;

/** A card of figures. Each of `tiles` is `{ label, value, tone }`; a null `value` shows a dash. */
export function SummaryTiles({ tiles }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      {tiles.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value ?? t('week.tiles.noValue')}`}
          style={[styles.tile, { backgroundColor: tones[tone].containerColor }]}
        >
          <AppText variant="title" color={tones[tone].color} maxFontSizeMultiplier={1.2}>
            {value ?? '—'}
          </AppText>
          <AppText variant="caption" color={colors.text} align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export function SummaryTilesSkeleton() {
  return (
    <Card style={styles.card}>
      <SkeletonBlock style={styles.tile} />
      <SkeletonBlock style={styles.tile} />
      <SkeletonBlock style={styles.tile} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  // A tile with a longer label takes a larger share of the row.
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    minWidth: '29%',
    minHeight: TILE_HEIGHT,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
});
