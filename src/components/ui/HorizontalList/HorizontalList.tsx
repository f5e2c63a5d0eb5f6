import type { ReactNode } from 'react';
import { ScrollView, View, type Role } from 'react-native';

import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { styles } from './HorizontalList.style';

interface HorizontalListProps {
  gap: number;
  role?: Role;
  children: ReactNode;
}

/** A row that scrolls through the screen margins. On a tablet it wraps instead. */
export function HorizontalList({ gap, role, children }: HorizontalListProps) {
  if (useLayoutMetrics().isWide) {
    return (
      <View role={role} style={[styles.wrapped, { gap }]}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}
