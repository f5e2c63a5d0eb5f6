import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LogoMark } from '../../../assets/icons/LogoMark';
import { AppText } from '../AppText/AppText';
import { styles } from './Wordmark.style';

export function Wordmark({ isOnPaper = false }: { isOnPaper?: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.wordmark, isOnPaper && styles.small]}>
      <LogoMark height={isOnPaper ? 22 : 38} />
      {/* A logotype keeps its size, like the mark beside it. */}
      <AppText
        role={isOnPaper ? undefined : 'heading'}
        variant={isOnPaper ? 'bodyStrong' : 'title'}
        color={isOnPaper ? 'ink' : 'text'}
        maxFontSizeMultiplier={1}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
}
