import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { styles } from './ScreenHeader.style';

interface ScreenHeaderProps {
  title?: string;
  backIcon?: 'chevronLeft' | 'close';
  isOverPhoto?: boolean;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  backIcon = 'chevronLeft',
  isOverPhoto,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow, isLargeText } = useLayoutMetrics();
  const regularVariant = isNarrow ? 'heading' : 'title';

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={backIcon}
          label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
          variant={isOverPhoto ? 'overlay' : 'card'}
          onPress={navigation.goBack}
        />
      </View>
      {title !== undefined && (
        <AppText role="heading" variant={isLargeText ? 'bodyStrong' : regularVariant} isCentered>
          {title}
        </AppText>
      )}
      <View
        style={[
          styles.side,
          styles.trailing,
          isLargeText && children !== undefined && styles.intrinsic,
        ]}
      >
        {children}
      </View>
    </View>
  );
}
