import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

const LEADING_SIZE = 40;

/**
 * A row with a tinted `icon` or any `leading` element. With `onPress` it is a button, and
 * `trailing` defaults to a chevron. `footnote` is an element under the subtitle; `children` render
 * below the whole row, aligned with its text.
 */
export function ListRow({
  title,
  subtitle,
  footnote,
  titleColor,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const hasChevron = Boolean(onPress) && trailing === undefined;
  const hasLeading = Boolean(icon || leading);

  return (
    <Container style={styles.container} onPress={onPress} {...containerProps}>
      <View style={styles.row}>
        {icon ? <IconCircle icon={icon} tone={tone} size={LEADING_SIZE} /> : leading}
        <View style={styles.text}>
          <AppText variant="bodyBold" color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
          {footnote}
        </View>
        {hasChevron ? <Chevron /> : trailing}
      </View>
      {Boolean(children) && (
        <View style={[styles.details, hasLeading && styles.indented]}>{children}</View>
      )}
    </Container>
  );
}

export function Chevron() {
  return <Icon name="chevron-right" color={colors.outline} />;
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET_SIZE,
  },
  text: { flex: 1 },
  details: { gap: spacing.sm },
  indented: { marginLeft: LEADING_SIZE + spacing.md },
});
