import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../constants/theme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. It is decorative, so the enclosing control's label must state the count. */
export function CountBadge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="captionBold" color={colors.textInverse} maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
