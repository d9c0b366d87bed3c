import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useKeyboardDismissal } from '../hooks/useKeyboardDismissal';

const SetModalCountContext = createContext(null);

/** Renders each ModalPortal of `children` above them. */
export function ModalHost({ children }) {
  return (
    <Portal.Host>
      <ModalBackground>{children}</ModalBackground>
    </Portal.Host>
  );
}

/**
 * Hides `children` from screen readers while a modal is visible. Paper's Modal does not: its
 * `accessibilityViewIsModal` hides only siblings, which a portal has none of, and only on iOS.
 */
function ModalBackground({ children }) {
  const [modalCount, setModalCount] = useState(0);
  const isCovered = modalCount > 0;

  return (
    <View
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      collapsable={false}
      style={styles.fill}
    >
      <SetModalCountContext value={setModalCount}>{children}</SetModalCountContext>
    </View>
  );
}

/** The Portal of a dialog or sheet. On opening, it dismisses the keyboard and announces `title`. */
export function ModalPortal({ isVisible, title, children }) {
  const setModalCount = useContext(SetModalCountContext);
  useKeyboardDismissal(isVisible);
  useAnnouncement(isVisible ? title : undefined);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isVisible, setModalCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
