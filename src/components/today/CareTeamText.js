import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** A panel of text that the care team wrote. A collapsible one starts at one line. */
export function CareTeamText({ label, text, isCollapsible = false }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const caption = (
    <AppText variant="captionBold" color={colors.textMuted}>
      {label}
    </AppText>
  );

  if (!isCollapsible) {
    return (
      <View style={styles.panel}>
        {caption}
        <AppText>{text}</AppText>
      </View>
    );
  }
  return (
    <Touchable
      aria-expanded={isExpanded}
      style={[styles.panel, styles.row]}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <View style={styles.text}>
        {caption}
        <AppText variant="secondary" color={colors.text} numberOfLines={isExpanded ? undefined : 1}>
          {text}
        </AppText>
      </View>
      <Icon
        name={isExpanded ? 'expand-less' : 'expand-more'}
        color={colors.textMuted}
        style={styles.icon}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.inputBackground,
  },
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  text: { flex: 1 },
  icon: { marginTop: 6 },
});
