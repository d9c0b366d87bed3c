import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const PHASE_DURATION_MS = 110;

/** Scales up and back when `isSelected` turns true. Reanimated skips it under reduced motion. */
export function SelectionAnimation({ isSelected, style, children }) {
  const scale = useSharedValue(1);
  const previousIsSelected = useRef(isSelected);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isSelected && !previousIsSelected.current) {
      scale.set(
        withSequence(
          withTiming(1.16, { duration: PHASE_DURATION_MS }),
          withTiming(1, { duration: PHASE_DURATION_MS }),
        ),
      );
    }
    previousIsSelected.current = isSelected;
  }, [isSelected, scale]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
