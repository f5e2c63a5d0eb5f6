import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import type { IconName } from '../../../assets/icons/iconPaths';
import { colors, type ColorName } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { styles } from './Tag.style';

export const TAG_TONES = {
  trend: { background: 'gold', text: 'ink' },
  bridal: { background: 'indigo', text: 'text' },
  success: { background: 'success', text: 'ink' },
  warning: { background: 'danger', text: 'ink' },
  light: { background: 'white', text: 'indigo' },
  overlay: { background: 'scrim', text: 'text' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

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
