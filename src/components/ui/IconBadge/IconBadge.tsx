import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import type { IconName } from '../../../assets/icons/iconPaths';
import type { FeedbackTone } from '../../../hooks/useFeedback';
import { radii } from '../../../theme';
import { GradientFill } from '../GradientFill/GradientFill';
import { styles } from './IconBadge.style';

interface IconBadgeProps {
  icon: IconName;
  tone?: FeedbackTone;
  style?: StyleProp<ViewStyle>;
}

export function IconBadge({ icon, tone = 'info', style }: IconBadgeProps) {
  const isSuccess = tone === 'success';
  return (
    <View style={[styles.ring, style]}>
      <View style={styles.disc}>
        {!isSuccess && (
          <GradientFill name={tone === 'error' ? 'danger' : 'primary'} borderRadius={radii.pill} />
        )}
        <Icon name={icon} size={30} color={isSuccess ? 'ink' : 'text'} />
      </View>
    </View>
  );
}
