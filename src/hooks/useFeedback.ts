import { createContext, useContext, type ReactElement } from 'react';

import type { IconName } from '../assets/icons/iconPaths';

export type FeedbackTone = 'info' | 'success' | 'error';

export interface DialogAction {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface DialogOptions {
  icon: IconName;
  tone?: FeedbackTone;
  title: string;
  message: string;
  /** The first is the main action. Each one also closes the dialog. */
  actions?: DialogAction[];
  /** Defaults to "Cancel" with actions, and to "OK" without. */
  dismissLabel?: string;
}

export interface Feedback {
  showDialog(options: DialogOptions): void;
  showSheet(title: string, content: ReactElement): void;
  closeOverlay(): void;
  showToast(message: string, tone?: FeedbackTone): void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (feedback === null) {
    throw new Error('useFeedback was called outside FeedbackProvider');
  }
  return feedback;
}
