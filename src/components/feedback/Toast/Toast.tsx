import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../../assets/icons/Icon';
import type { IconName } from '../../../assets/icons/iconPaths';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { FeedbackTone } from '../../../hooks/useFeedback';
import { sizes, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { FadeInView } from '../../ui/FadeInView/FadeInView';
import { styles } from './Toast.style';

const TONE_ICONS: Record<FeedbackTone, IconName> = {
  info: 'sparkles',
  success: 'checkCircle',
  error: 'alert',
};

export function Toast({ message, tone }: { message: string; tone: FeedbackTone }) {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <FadeInView style={[styles.container, { top: insets.top + sizes.touchTarget + spacing.lg }]}>
      <View accessible role="alert" style={styles.toast}>
        <Icon name={TONE_ICONS[tone]} size={20} color="highlight" />
        <AppText variant="bodyStrong">{message}</AppText>
      </View>
    </FadeInView>
  );
}
