import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { FeedbackContext, type Feedback, type FeedbackTone } from '../../../hooks/useFeedback';
import { useAppServices } from '../../../store';
import { motion } from '../../../theme';
import { AlertDialog } from '../AlertDialog/AlertDialog';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Overlay } from '../Overlay/Overlay';
import { Toast } from '../Toast/Toast';
import { styles } from './FeedbackProvider.style';

const TOAST_DURATION_MS = 3500;

interface OverlayState {
  type: 'dialog' | 'sheet';
  title: string;
  content: ReactElement;
  isOpen: boolean;
}

/** Hosts the app's dialogs, sheets and toasts. A new overlay replaces the current one. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { triggerHaptic } = useAppServices().settings;
  const [overlay, setOverlay] = useState<OverlayState | null>(null);
  const [toast, setToast] = useState<{ message: string; tone: FeedbackTone } | null>(null);

  const feedback = useMemo((): Feedback => {
    function closeOverlay() {
      setOverlay(current => current && { ...current, isOpen: false });
    }
    function openOverlay(type: OverlayState['type'], title: string, content: ReactElement) {
      Keyboard.dismiss();
      setToast(null);
      setOverlay({ type, title, content, isOpen: true });
    }
    function triggerToneHaptic(tone: FeedbackTone = 'info') {
      if (tone !== 'info') {
        triggerHaptic(tone);
      }
    }
    return {
      closeOverlay,
      showDialog(options) {
        triggerToneHaptic(options.tone);
        openOverlay('dialog', options.title, <AlertDialog {...options} onClose={closeOverlay} />);
      },
      showSheet(title, content) {
        openOverlay(
          'sheet',
          title,
          <BottomSheet title={title} onClose={closeOverlay}>
            {content}
          </BottomSheet>,
        );
      },
      showToast(message, tone = 'success') {
        triggerToneHaptic(tone);
        setToast({ message, tone });
      },
    };
  }, [triggerHaptic]);

  const isOverlayClosing = overlay?.isOpen === false;
  useEffect(() => {
    if (!isOverlayClosing) {
      return undefined;
    }
    const timer = setTimeout(
      () => setOverlay(current => (current?.isOpen ? current : null)),
      motion.fadeDurationMs,
    );
    return () => clearTimeout(timer);
  }, [isOverlayClosing]);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <FeedbackContext value={feedback}>
      <View aria-hidden={overlay?.isOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlay && (
        <Overlay
          key={overlay.type}
          type={overlay.type}
          title={overlay.title}
          isOpen={overlay.isOpen}
          onDismiss={feedback.closeOverlay}
        >
          {overlay.content}
        </Overlay>
      )}
      {toast && <Toast key={toast.message} {...toast} />}
    </FeedbackContext>
  );
}
