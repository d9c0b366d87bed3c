import { Children } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { SectionHeader } from '../SectionHeader';

/** A card of foods or steps. Without `onAddPress` it is read-only, and hidden when empty. */
export function PlanSection({ emptyText, addLabel, onAddPress, children, ...headerProps }) {
  const isEmpty = Children.toArray(children).length === 0;

  if (isEmpty && !onAddPress) {
    return null;
  }
  return (
    <Card>
      <SectionHeader
        {...headerProps}
        trailing={
          onAddPress && (
            <IconButton
              variant="plain"
              icon="add-circle"
              color={colors.primary}
              label={addLabel}
              style={styles.addButton}
              onPress={onAddPress}
            />
          )
        }
      />
      {isEmpty ? <AppText variant="secondary">{emptyText}</AppText> : children}
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
