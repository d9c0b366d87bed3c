import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

/** A row of chips or tags that wraps onto further lines. */
export function WrapRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
