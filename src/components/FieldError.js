import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { IconText } from './IconText';

export function FieldError({ message }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <IconText icon="error-outline" variant="secondaryBold" color={colors.accent}>
        {message}
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { alignSelf: 'stretch' },
});
