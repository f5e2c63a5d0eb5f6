import { useRef } from 'react';

import type { ScreenScrollView } from '../components/ui/Screen/Screen';

/** Keeps a screen's last field above the keyboard while that field has the focus. */
export function useRevealLastField() {
  const scrollRef = useRef<ScreenScrollView>(null);
  const isFocusedRef = useRef(false);

  function revealField() {
    if (isFocusedRef.current) {
      scrollRef.current?.scrollToEnd();
    }
  }

  function onFocusChange(isFocused: boolean) {
    isFocusedRef.current = isFocused;
    revealField();
  }

  return { scrollRef, onFocusChange, onViewportLayout: revealField };
}
