import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { IconName } from '../../../assets/icons/iconPaths';
import { EmptyIllustration } from '../../../assets/illustrations/EmptyIllustration';
import { useCssAnimation } from '../../../hooks/useCssAnimation';
import { AppText } from '../AppText/AppText';
import { FadeInView } from '../FadeInView/FadeInView';
import { IconBadge } from '../IconBadge/IconBadge';
import { Tile } from '../Tile/Tile';
import { styles } from './EmptyState.style';

const FLOAT_KEYFRAMES = {
  from: { transform: [{ translateY: 4 }] },
  to: { transform: [{ translateY: -4 }] },
};
const FLOAT_DURATION_MS = 2200;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Shown in place of the illustration, for an error. */
  icon?: IconName;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  const floatAnimation = useCssAnimation({
    animationName: FLOAT_KEYFRAMES,
    animationDuration: FLOAT_DURATION_MS,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  });
  return (
    <FadeInView style={styles.container}>
      {icon ? (
        <IconBadge icon={icon} style={styles.badge} />
      ) : (
        <View style={styles.halo}>
          <Animated.View style={floatAnimation}>
            <Tile style={styles.tile}>
              <EmptyIllustration />
            </Tile>
          </Animated.View>
        </View>
      )}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </FadeInView>
  );
}
