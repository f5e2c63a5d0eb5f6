import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../theme';
import { ContentColumn } from '../ContentColumn/ContentColumn';
import { GradientFill } from '../GradientFill/GradientFill';
import { styles } from './BottomBar.style';

interface BottomBarProps {
  /** Draws the bar as a panel with rounded top corners. */
  isRaised?: boolean;
  children: ReactNode;
}

export function BottomBar({ isRaised = false, children }: BottomBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        isRaised && styles.raised,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      {isRaised && <GradientFill name="panel" />}
      <ContentColumn>{children}</ContentColumn>
    </View>
  );
}
