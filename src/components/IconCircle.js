import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../constants/theme';
import { Icon } from './Icon';

export function IconCircle({ icon, tone = 'primary', size = 40 }) {
  const { color, containerColor } = tones[tone];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: containerColor }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
