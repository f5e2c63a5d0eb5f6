import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LogoMark } from '../../../assets/icons/LogoMark';
import { AppText } from '../AppText/AppText';
import { styles } from './Wordmark.style';

export function Wordmark({ isOnLightSurface = false }: { isOnLightSurface?: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.wordmark, isOnLightSurface && styles.small]}>
      <LogoMark height={isOnLightSurface ? 22 : 38} />
      {/* A logotype keeps its size, like the mark beside it. */}
      <AppText
        role={isOnLightSurface ? undefined : 'heading'}
        variant={isOnLightSurface ? 'bodyStrong' : 'title'}
        color={isOnLightSurface ? 'ink' : 'text'}
        maxFontSizeMultiplier={1}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
}
