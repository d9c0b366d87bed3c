import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../constants/theme';
import { getInitials } from '../utils/text';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

const AVATAR_TONES = ['secondary', 'accent', 'primary', 'warning', 'success'];
const PROFILE_TONES = ['accent', 'success', 'secondary', 'warning', 'primary'];

/** Hashes `name`, so a person has the same color on every screen. */
function selectTone(name) {
  const hash = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length];
}

/** Selects by the index in the account's `profiles`, because siblings' names can hash alike. */
export function getProfileTone(profileId, profiles) {
  return PROFILE_TONES[profiles.findIndex(({ id }) => id === profileId) % PROFILE_TONES.length];
}

export function Avatar({ name, tone, size = 40 }) {
  if (!name) {
    return <IconCircle icon="person" tone="neutral" size={size} />;
  }
  const { color, containerColor } = tones[tone ?? selectTone(name)];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: containerColor }]}
    >
      <AppText
        variant="bodyBold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.54 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
