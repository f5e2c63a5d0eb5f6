import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { motion, spacing } from '../../../theme';
import { styles } from './Overlay.style';

const DIALOG_START_SCALE = 0.85;
const SHEET_START_OFFSET = 300;

interface OverlayProps {
  type: 'dialog' | 'sheet';
  title: string;
  isOpen: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A modal layer drawn over the navigator. It is not a native `Modal`, because iOS cannot present
 * the photo picker or the share sheet while a native modal is being dismissed.
 */
export function Overlay({ type, title, isOpen, onDismiss, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const progress = useSharedValue(0);
  const isSheet = type === 'sheet';
  useAnnouncement(title);

  useEffect(() => {
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: motion.fadeDurationMs }));
    progress.set(withSpring(isOpen ? 1 : 0, motion.overlaySpring));
  }, [isOpen, opacity, progress]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onDismiss]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: isSheet
      ? [{ translateY: Math.max(1 - progress.get(), 0) * SHEET_START_OFFSET }]
      : [{ scale: DIALOG_START_SCALE + progress.get() * (1 - DIALOG_START_SCALE) }],
  }));

  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[
        styles.backdrop,
        { paddingTop: insets.top + spacing.sm },
        isSheet
          ? styles.sheetBackdrop
          : [styles.dialogBackdrop, { paddingBottom: insets.bottom + spacing.sm }],
        !isOpen && styles.closing,
        backdropStyle,
      ]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role={isSheet ? 'dialog' : 'alertdialog'}
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.content, styles[type], contentStyle]}
      >
        {children}
      </Animated.View>
    </Animated.View>
  );
}
