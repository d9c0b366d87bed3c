import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { SettingsCard } from './SettingsCard';

/** The large avatar and name at the top of Profile. `children` are rows below them. */
export function IdentityCard({ name, title = name, subtitle, children }) {
  return (
    <SettingsCard>
      <View style={styles.identity}>
        <Avatar name={name} size={64} />
        <View style={styles.text}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
      </View>
      {children}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
