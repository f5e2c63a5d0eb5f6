import { useRef } from 'react';

import type { ScreenScrollView } from '../components/ui/Screen/Screen';

/** Keeps a screen's last field above the keyboard while that field has the focus. */
export function useScrollToLastField() {
  const scrollRef = useRef<ScreenScrollView>(null);
  const isFocusedRef = useRef(false);

  function scrollToField() {
    if (isFocusedRef.current) {
      scrollRef.current?.scrollToEnd();
    }
  }

  function onFocusChange(isFocused: boolean) {
    isFocusedRef.current = isFocused;
    scrollToField();
  }

  return { scrollRef, onFocusChange, onViewportLayout: scrollToField };
}
