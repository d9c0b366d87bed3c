import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Dismisses the keyboard when a dialog or sheet opens, so that it does not cover the overlay. */
export function useKeyboardDismissal(isOverlayVisible) {
  useEffect(() => {
    if (isOverlayVisible) {
      Keyboard.dismiss();
    }
  }, [isOverlayVisible]);
}
