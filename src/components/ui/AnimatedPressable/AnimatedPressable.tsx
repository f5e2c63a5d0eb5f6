import type { ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useAppServices } from '../../../store';
import { motion } from '../../../theme';

const PressableView = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.5;

export interface AnimatedPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a spring on press and a selection haptic. */
export function AnimatedPressable({
  role = 'button',
  style,
  disabled,
  onPress,
  ...pressableProps
}: AnimatedPressableProps) {
  const { settings } = useAppServices();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * (1 - motion.pressOpacity),
    transform: [{ scale: 1 - pressProgress.get() * (1 - motion.pressScale) }],
  }));

  function handlePress(event: GestureResponderEvent) {
    settings.triggerHaptic('selection');
    onPress?.(event);
  }

  return (
    <PressableView
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, motion.pressSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.pressSpring))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
