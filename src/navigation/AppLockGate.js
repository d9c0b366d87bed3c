import { StyleSheet, View } from 'react-native';

import { ModalHost } from '../components/ModalPortal';
import { Screen } from '../components/Screen';
import { useAppLock } from '../context/AppLockContext';
import { useAppSwitcherProtection } from '../hooks/account/useAppSwitcherProtection';
import { LockScreen } from '../screens/LockScreen';

/**
 * Covers `children` while the app is locked. They stay mounted, so forms keep their text. Their
 * dialogs and sheets render in the first ModalHost, which is covered with them.
 */
export function AppLockGate({ children }) {
  const { isLocked, isSuspended } = useAppLock();
  useAppSwitcherProtection();

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.covered]}
      >
        <ModalHost>{children}</ModalHost>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <ModalHost>{isSuspended ? <Screen /> : <LockScreen />}</ModalHost>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
