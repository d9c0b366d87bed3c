import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LEVEL_ICONS, MAX_LEVEL } from '../constants/levels';
import { colors } from '../constants/theme';
import { Icon } from './Icon';

const CENTER = 50;
const RADIUS = 45;
const SEGMENT_DEGREES = 360 / MAX_LEVEL;
const GAP_DEGREES = 18;

/** Returns the SVG coordinates of the rim at `degrees` clockwise from the top. */
function getRimPoint(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return `${CENTER + RADIUS * Math.sin(radians)} ${CENTER - RADIUS * Math.cos(radians)}`;
}

const SEGMENT_PATHS = Array.from({ length: MAX_LEVEL }, (_, index) => {
  const start = getRimPoint(index * SEGMENT_DEGREES + GAP_DEGREES / 2);
  const end = getRimPoint((index + 1) * SEGMENT_DEGREES - GAP_DEGREES / 2);
  return `M ${start} A ${RADIUS} ${RADIUS} 0 0 1 ${end}`;
});

/**
 * A plate rim filled up to `level`; a null `level` (nothing recorded) shows a leaf. It is
 * decorative, so the adjacent text must name the level.
 */
export function LevelRing({ level = null, size = 48 }) {
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {SEGMENT_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={index < (level ?? 0) ? colors.primaryLight : colors.divider}
            strokeWidth={8}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Icon
        name={level === null ? 'eco' : LEVEL_ICONS[level]}
        size={Math.round(size * 0.42)}
        color={colors.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
