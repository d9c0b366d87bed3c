import { createContext, startTransition, useCallback, useContext, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { IconText } from '../components/IconText';
import { colors, radii, spacing } from '../constants/theme';

const SNACKBAR_DURATION_MS = 3500;

/** Clears the emergency notice together with either the tab bar or a pinned button. */
const SNACKBAR_BOTTOM_OFFSET = 116;

const SnackbarContext = createContext(null);

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState({ key: 0, isVisible: false });

  const showSnackbar = useCallback((message, icon = 'check') => {
    AccessibilityInfo.announceForAccessibility(message);
    // As a transition, the snackbar renders after the screen change that it confirms.
    startTransition(() => {
      // A new key remounts the Snackbar, which restarts its timer.
      setSnackbar(({ key }) => ({ key: key + 1, isVisible: true, message, icon }));
    });
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <KeyboardStickyView style={styles.overlay}>
        <Snackbar
          key={snackbar.key}
          visible={snackbar.isVisible}
          duration={SNACKBAR_DURATION_MS}
          style={styles.snackbar}
          onDismiss={() => setSnackbar((current) => ({ ...current, isVisible: false }))}
        >
          <IconText icon={snackbar.icon} color={colors.textInverse}>
            {snackbar.message}
          </IconText>
        </Snackbar>
      </KeyboardStickyView>
    </SnackbarContext>
  );
}

/** Returns `showSnackbar(message, icon?)`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: SNACKBAR_BOTTOM_OFFSET,
    pointerEvents: 'none',
  },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.field },
});
