import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { PlateIllustration } from './PlateIllustration';

/** An illustrated card. `children` are the buttons that offer the next action. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <Card style={styles.card}>
      <PlateIllustration icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="secondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: 36 },
  text: { gap: spacing.xs },
});
