import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, colors, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { IconText } from '../IconText';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { WrapRow } from '../WrapRow';

const CHANGE_TONES = { added: 'success', changed: 'warning', removed: 'accent' };

/** A food or step, with its `changeType` as a tag beside the title and its `problemCode` below. */
export function PlanItemRow({
  title,
  subtitle,
  changeType,
  problemCode,
  leading,
  trailing,
  children,
  onPress,
}) {
  const { t } = useTranslation();
  const Container = onPress ? Touchable : View;

  return (
    <Container style={styles.row} onPress={onPress}>
      {leading}
      <View style={styles.text}>
        <WrapRow style={styles.titleRow}>
          <AppText variant="bodyBold" style={styles.title}>
            {title}
          </AppText>
          {changeType && (
            <Tag label={t(`plan.changes.types.${changeType}`)} tone={CHANGE_TONES[changeType]} />
          )}
        </WrapRow>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
        {children}
        {problemCode && (
          <IconText icon="error-outline" variant="secondaryBold" color={colors.accent}>
            {t(`plan.problems.${problemCode}`)}
          </IconText>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET_SIZE,
  },
  text: { flex: 1, gap: 2 },
  titleRow: { rowGap: 2 },
  title: { maxWidth: '100%' },
});
