import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { CardSegment } from '../CardSegment';
import { IconButton } from '../IconButton';
import { SectionHeader } from '../SectionHeader';

/**
 * Returns the PlanList children that show the keyed elements in `rows` as one card. Without
 * `onAddPress` the card is read-only, and hidden when empty. Other fields reach SectionHeader.
 */
export function renderPlanSection({ rows, emptyText, addLabel, onAddPress, ...headerProps }) {
  const addButton = onAddPress && (
    <IconButton
      variant="plain"
      icon="add-circle"
      color={colors.primary}
      label={addLabel}
      style={styles.addButton}
      onPress={onAddPress}
    />
  );
  const header = <SectionHeader {...headerProps} trailing={addButton} />;

  if (rows.length === 0 && onAddPress) {
    return (
      <CardSegment key={headerProps.title} isFirst isLast>
        {header}
        <AppText variant="secondary">{emptyText}</AppText>
      </CardSegment>
    );
  }
  return rows.map((row, index) => (
    <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
      {index === 0 && header}
      {row}
    </CardSegment>
  ));
}

const styles = StyleSheet.create({
  addButton: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
