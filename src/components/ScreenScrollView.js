import { useContext } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { FooterHeightContext } from './Screen';

export const screenContentStyle = {
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.md,
};

/** A Screen's scrolling body. It keeps the focused field above the keyboard and the footer. */
export function ScreenScrollView({ onRefresh, ...scrollViewProps }) {
  const footerHeight = useContext(FooterHeightContext);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContentStyle}
      refreshControl={refreshControl}
      {...scrollViewProps}
    />
  );
}
