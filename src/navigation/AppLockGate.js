import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Screen } from '../components/Screen';
import { useAppLock } from '../context/AppLockContext';
import { useAppSwitcherProtection } from '../hooks/account/useAppSwitcherProtection';
import { LockScreen } from '../screens/LockScreen';

/**
 * Covers `children` while the app is locked. They stay mounted, so forms keep their text. Their
 * dialogs and sheets render in the inner Portal.Host, which is covered with them.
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
        <Portal.Host>{children}</Portal.Host>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>{isSuspended ? <Screen /> : <LockScreen />}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
