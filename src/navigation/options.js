import { TransitionPresets } from '@react-navigation/stack';

export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** For a form that slides up. Its dismiss gesture would compete with scrolling, so it is off. */
export const FORM_OPTIONS = { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false };

export const TAB_OPTIONS = { headerShown: false };
