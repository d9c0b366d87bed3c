import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';

/** A card's title row. The right edge holds a link (`actionLabel`) or any `trailing` element. */
export function SectionHeader({ title, icon, tone, trailing, actionLabel, onActionPress }) {
  return (
    <View style={styles.header}>
      <View style={styles.heading}>
        {icon && <IconCircle icon={icon} tone={tone} size={28} />}
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      {trailing}
      {actionLabel && (
        <Button
          isCompact
          variant="text"
          label={actionLabel}
          style={styles.action}
          onPress={onActionPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // A trailing element wider than the rest of the row, as at large text sizes, wraps below.
  heading: {
    flexBasis: '55%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
