import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../constants/theme';
import { ScreenFooter } from './ScreenFooter';

const GRADIENT_START = { x: 0.3, y: 0 };
const GRADIENT_END = { x: 0.7, y: 1 };

/** The footer's height, which a scroll view keeps free between the keyboard and a focused field. */
export const FooterHeightContext = createContext(0);

/**
 * The frame of every screen: gradient, safe areas, offline notice and emergency notice. `header`
 * stays at the top, and `actions` stay at the bottom, above the keyboard.
 */
export function Screen({ header, actions, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <LinearGradient
      colors={colors.backgroundGradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.fill, { paddingTop: Math.max(insets.top, spacing.md) }]}
    >
      {header}
      <FooterHeightContext value={footerHeight}>
        <View style={styles.fill}>{children}</View>
      </FooterHeightContext>
      <ScreenFooter actions={actions} onHeightChange={setFooterHeight} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
