import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

/** Returns `animation`, or no style under reduced motion, which CSS animations do not read. */
export function useCssAnimation(animation: CSSAnimationProperties) {
  return useReducedMotion() ? undefined : animation;
}
