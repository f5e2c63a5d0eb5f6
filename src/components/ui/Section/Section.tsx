import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText/AppText';
import { FadeInView } from '../FadeInView/FadeInView';
import { styles } from './Section.style';

interface SectionProps {
  title: string;
  /** The position in the screen's staggered entrance. */
  index: number;
  /** A `TextButton` at the end of the title's row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, index, action, children }: SectionProps) {
  return (
    <FadeInView index={index}>
      <View style={[styles.heading, action ? styles.headingWithAction : styles.headingAlone]}>
        <AppText role="heading" variant="section" color="plum">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </FadeInView>
  );
}
