import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, tones } from '../constants/theme';
import { Icon } from './Icon';

const WIDTH = 180;
const HEIGHT = 144;

export function PlateIllustration({ icon, tone = 'primary' }) {
  const { color, containerColor } = tones[tone];

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={90} cy={72} r={66} fill={containerColor} />
        <Circle cx={90} cy={72} r={46} fill={colors.surface} />
        <Circle cx={148} cy={22} r={22} fill={colors.surface} />
        <Circle cx={148} cy={22} r={18} fill={colors.accentLight} />
        <Circle cx={18} cy={116} r={9} fill={colors.successLight} />
      </Svg>
      <Icon name={icon} size={48} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    width: WIDTH,
    height: HEIGHT,
  },
});
