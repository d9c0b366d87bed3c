import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { colors } from '../constants/theme';

/** A decorative MaterialIcons glyph. The enclosing control supplies the accessible label. */
export function Icon({ name, size = 24, color = colors.text, style }) {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
