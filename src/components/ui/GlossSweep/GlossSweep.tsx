import Animated from 'react-native-reanimated';

import { useCssAnimation } from '../../../hooks/useCssAnimation';
import { motion } from '../../../theme';
import { GradientFill } from '../GradientFill/GradientFill';
import { styles } from './GlossSweep.style';

const KEYFRAMES = {
  from: { transform: [{ translateX: '-100%' }] },
  to: { transform: [{ translateX: '100%' }] },
};

/** A band of light that crosses its parent in a loop. The parent must hide its overflow. */
export function GlossSweep({ gradient = 'gloss' }: { gradient?: 'gloss' | 'progress' }) {
  const animation = useCssAnimation({
    animationName: KEYFRAMES,
    animationDuration: motion.glossDurationMs,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  });
  return (
    <Animated.View style={[styles.band, animation]}>
      <GradientFill name={gradient} />
    </Animated.View>
  );
}
