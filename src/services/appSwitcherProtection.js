import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** iOS blurs the app's preview. Android blanks it with FLAG_SECURE, which also blocks screenshots. */
export const deviceAppSwitcherProtection = Platform.select({
  ios: {
    enableProtection: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disableProtection: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  android: {
    enableProtection: () => ScreenCapture.preventScreenCaptureAsync(),
    disableProtection: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});
