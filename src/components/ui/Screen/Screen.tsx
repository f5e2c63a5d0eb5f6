import type { ComponentRef, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { spacing } from '../../../theme';
import { ContentColumn } from '../ContentColumn/ContentColumn';
import { GradientFill } from '../GradientFill/GradientFill';
import { styles } from './Screen.style';

export type ScreenScrollView = ComponentRef<typeof ScrollView>;

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the header. With large text it scrolls, to leave room for the content. */
  toolbar?: ReactNode;
  /** A `BottomBar`, pinned like `toolbar`. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScreenScrollView>;
  /** Called when the visible area changes size, as when the keyboard opens. */
  onViewportLayout?: () => void;
  children: ReactNode;
}

export function Screen({
  header,
  toolbar,
  footer,
  isScrollable = true,
  scrollRef,
  onViewportLayout,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { isLargeText } = useLayoutMetrics();
  const areBarsPinned = !isScrollable || !isLargeText;
  const paddingBottom = spacing.md + (footer ? 0 : insets.bottom);

  return (
    <View style={styles.screen}>
      <GradientFill name="screen" />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ContentColumn style={[styles.top, { paddingTop: insets.top + spacing.sm }]}>
          {header}
          {areBarsPinned && toolbar}
        </ContentColumn>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            onLayout={onViewportLayout}
            contentContainerStyle={styles.scrollContent}
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
          >
            <ContentColumn style={[styles.content, { paddingBottom }]}>
              {!areBarsPinned && toolbar}
              {children}
            </ContentColumn>
            {!areBarsPinned && footer}
          </ScrollView>
        ) : (
          children
        )}
        {areBarsPinned && footer}
      </KeyboardAvoidingView>
    </View>
  );
}
