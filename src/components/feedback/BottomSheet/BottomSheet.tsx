import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { GradientFill } from '../../ui/GradientFill/GradientFill';
import { IconButton } from '../../ui/IconButton/IconButton';
import { styles } from './BottomSheet.style';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.sheet}>
      <GradientFill name="panel" />
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        {children}
      </ScrollView>
    </View>
  );
}
