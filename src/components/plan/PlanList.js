import { Children } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { segmentedListStyle } from '../CardSegment';
import { LIST_WINDOW_SIZE } from '../ScreenList';

/**
 * A Screen's virtualized body, in which each of `children` is one row. `header` and `footer` are
 * always mounted. Other props reach FlatList.
 */
export function PlanList({ header, footer, onRefresh, children, ...listProps }) {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlatList
      data={Children.toArray(children)}
      renderItem={({ item }) => item}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={segmentedListStyle}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  footer: { gap: spacing.md },
});
