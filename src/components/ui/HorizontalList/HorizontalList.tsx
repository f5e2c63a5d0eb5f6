import type { ReactNode } from 'react';
import { ScrollView, type Role } from 'react-native';

import { styles } from './HorizontalList.style';

interface HorizontalListProps {
  gap: number;
  role?: Role;
  children: ReactNode;
}

/** A row that scrolls through the screen margins. */
export function HorizontalList({ gap, role, children }: HorizontalListProps) {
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
