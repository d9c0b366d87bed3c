import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { SettingsCard } from './SettingsCard';

/** A large avatar and name, with one line per non-empty `details` item. `children` are rows. */
export function IdentityCard({ name, title = name, tone, details, children }) {
  return (
    <SettingsCard>
      <View style={styles.identity}>
        <Avatar name={name} tone={tone} size={64} />
        <View style={styles.text}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          {details.filter(Boolean).map((detail, index) => (
            <AppText key={index} variant="secondary">
              {detail}
            </AppText>
          ))}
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
