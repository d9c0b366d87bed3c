import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { ErrorBanner } from '../ErrorBanner';
import { ListRow } from '../ListRow';
import { RadioIcon } from '../OptionSheet';

const OPTIONS = [
  { subjectType: 'self', icon: 'person', tone: 'secondary' },
  { subjectType: 'dependent', icon: 'escalator-warning', tone: 'accent' },
];

export function SubjectTypePicker({ value, errorMessage, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.group}>
      <AppText role="heading" variant="cardTitle" style={styles.question}>
        {t('connect.subjectQuestion')}
      </AppText>
      <View role="radiogroup" aria-label={t('connect.subjectQuestion')} style={styles.group}>
        {OPTIONS.map(({ subjectType, icon, tone }) => (
          <ListRow
            key={subjectType}
            role="radio"
            aria-checked={subjectType === value}
            icon={icon}
            tone={tone}
            title={t(`connect.subjectTypes.${subjectType}.title`)}
            subtitle={t(`connect.subjectTypes.${subjectType}.description`)}
            trailing={<RadioIcon isSelected={subjectType === value} />}
            style={[styles.option, subjectType === value && styles.selected]}
            onPress={() => onChange(subjectType)}
          />
        ))}
      </View>
      <ErrorBanner message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  question: { marginTop: spacing.sm, marginLeft: spacing.xs },
  option: {
    paddingHorizontal: 14,
    paddingVertical: spacing.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary },
});
