import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { colors, fontFamilies, typography } from '../constants/theme';

const MAX_FONT_SCALE = 1.3;
const MAX_DOT_COUNT = 28;
const MAX_FULLY_LABELED_POINT_COUNT = 7;
const DOT_STYLE = { radius: 4, strokeWidth: 2.5, fill: 'background', stroke: 'series' };

/**
 * Plots `points`, each `{ date, value }`, where a null value is a gap. `axisLabels` maps each value
 * that has a grid line to its word, and its keys span the axis. Screen readers get `description`.
 */
export function DailyLineChart({ points, axisLabels, formatDate, color, height, description }) {
  const [width, setWidth] = useState(0);
  // SVG text ignores the system text size.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const axisValues = Object.keys(axisLabels).map(Number);

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[styles.container, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View aria-hidden style={styles.chart}>
          <LineChart
            data={points}
            xKey="date"
            series={[{ yKey: 'value', color }]}
            width={width}
            height={height}
            yDomain={[Math.min(...axisValues), Math.max(...axisValues)]}
            dots={points.length <= MAX_DOT_COUNT && DOT_STYLE}
            labelMinGap={points.length <= MAX_FULLY_LABELED_POINT_COUNT ? 4 : 24}
            referenceLines={axisValues.map((value) => ({
              y: value,
              color: colors.divider,
              opacity: 1,
              strokeWidth: 1,
            }))}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              mutedText: colors.textMuted,
              typography: {
                fontFamily: fontFamilies.medium,
                axisLabelSize: typography.caption.fontSize * fontScale,
              },
            }}
            formatXLabel={(date) => formatDate(date)}
            // The no-break space separates a label from a dot on the axis.
            formatYLabel={(value) => `${axisLabels[value] ?? ''}\u00A0`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the chart's own padding, so its labels align with the card's text.
  container: { marginHorizontal: -10, marginVertical: -8 },
  chart: { pointerEvents: 'none' },
});
