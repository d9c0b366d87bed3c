import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../constants/theme';

export function Logo({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={50} cy={70.5} r={46.5} fill={colors.text} opacity={0.03} />
        <Circle cx={50} cy={69.5} r={45} fill={colors.text} opacity={0.05} />
        <Circle
          cx={50}
          cy={68}
          r={44}
          fill={colors.surface}
          stroke={colors.divider}
          strokeWidth={1.5}
        />
        <Circle
          cx={50}
          cy={68}
          r={30}
          fill="none"
          stroke={colors.primaryContainer}
          strokeWidth={5}
        />
        <Circle
          cx={91}
          cy={31}
          r={25}
          fill={colors.primaryLight}
          stroke={colors.surface}
          strokeWidth={4}
        />
        <Path d="M81 41c-2-13 6-21 21-21 0 15-8 23-21 21z" fill={colors.surface} />
        <Path
          d="M81 41l12-12"
          stroke={colors.primaryLight}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
