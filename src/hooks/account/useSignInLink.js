import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { parseSignInLink } from '../../utils/codes';

/** Calls `onCode` for the sign-in link that launched the app, and for each one opened later. */
export function useSignInLink(onCode) {
  const handleUrl = useEffectEvent((url) => {
    const code = url && parseSignInLink(url);
    if (code) {
      // Otherwise the sign-in screen would submit the used code again after a sign-out.
      Linking.clearInitialURL();
      onCode(code);
    }
  });

  useEffect(() => {
    handleUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
}
