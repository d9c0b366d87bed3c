import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../constants/theme';

export function Card({ style, ...viewProps }) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
