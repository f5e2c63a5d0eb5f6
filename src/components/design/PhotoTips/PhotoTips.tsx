import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import type { PhotoKind } from '../../../types';
import { AppText } from '../../ui/AppText/AppText';
import { styles } from './PhotoTips.style';

export function PhotoTips({ kind }: { kind: PhotoKind }) {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayoutMetrics();
  const tips = [
    { icon: kind, label: t(`tips.${kind}`) },
    { icon: 'background', label: t('tips.background') },
    { icon: 'sun', label: t('tips.light') },
  ] as const;
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {tips.map(({ icon, label }) => (
        <View
          key={icon}
          style={isLargeText ? styles.inlineTip : [styles.tip, isNarrow && styles.narrowTip]}
        >
          <Icon name={icon} color="plum" strokeWidth={1.7} />
          <AppText variant="label" isCentered={!isLargeText}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
