import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import type { IconName } from '../../../assets/icons/iconPaths';
import { colors } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { styles } from './Tag.style';
import { TAG_TONES } from './tagTones';

export interface TagProps {
  label: string;
  tone: keyof typeof TAG_TONES;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone, icon, style }: TagProps) {
  const { background, text } = TAG_TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && (
        <Icon name={icon} size={12} color={text} strokeWidth={2.8} isFilled={icon === 'star'} />
      )}
      <AppText variant="tag" color={text} isCentered>
        {label}
      </AppText>
    </View>
  );
}
