import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_NAME_LENGTH } from '../constants/limits';
import { colors, fontFamilies, radii, spacing, typography } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <Icon name="search" color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        value={value}
        style={styles.input}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
  },
});
