import { t } from 'i18next';

// Each function named build…Tile returns one item of the `tiles` prop of SummaryTiles.

/** Formats a mean score to one decimal. Returns null for a null `average`. */
export function formatAverage(average) {
  return average === null ? null : average.toFixed(1);
}

export function buildPracticeTile({ doneCount, scheduledCount, percent }) {
  if (percent === null) {
    return { tone: 'primary', label: t('week.tiles.noPractice'), value: null };
  }
  const label = t('week.tiles.practice', { doneCount, scheduledCount });
  return { tone: 'primary', label, value: `${percent}%` };
}

export function buildCalmnessTile({ average }) {
  return { tone: 'secondary', label: t('week.tiles.calmness'), value: formatAverage(average) };
}

/** `kind` is null until a family has joined the profile. */
export function buildDiaryTile({ kind, average }) {
  const label = kind ? t(`diary.kinds.${kind}`) : t('week.tiles.diary');
  return { tone: 'accent', label, value: formatAverage(average) };
}

export function buildLevelIncreaseTile(levelIncreases) {
  return { tone: 'success', label: t('week.tiles.levelIncreases'), value: levelIncreases.length };
}
