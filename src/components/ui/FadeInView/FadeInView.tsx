import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { cubicBezier } from 'react-native-reanimated';

import { useCssAnimation } from '../../../hooks/useCssAnimation';
import { motion } from '../../../theme';

const KEYFRAMES = {
  from: { opacity: 0, transform: [{ translateY: motion.entranceOffset }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};
const EASING = cubicBezier(0.16, 1, 0.3, 1);

interface FadeInViewProps {
  /** The position in a staggered sequence. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FadeInView({ index = 0, style, children }: FadeInViewProps) {
  const animation = useCssAnimation({
    animationName: KEYFRAMES,
    animationDuration: motion.entranceDurationMs,
    animationDelay: index * motion.entranceStaggerMs,
    animationTimingFunction: EASING,
    animationFillMode: 'backwards',
  });
  return <Animated.View style={[style, animation]}>{children}</Animated.View>;
}
