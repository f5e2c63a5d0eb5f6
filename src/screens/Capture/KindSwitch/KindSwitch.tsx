import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import { AnimatedPressable } from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import type { PhotoKind } from '../../../types';
import { styles } from './KindSwitch.style';

const PHOTO_KINDS: readonly PhotoKind[] = ['hand', 'foot'];

interface KindSwitchProps {
  kind: PhotoKind;
  onChange: (kind: PhotoKind) => void;
}

export function KindSwitch({ kind: selectedKind, onChange }: KindSwitchProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.track}>
      {PHOTO_KINDS.map(kind => {
        const isSelected = kind === selectedKind;
        const color = isSelected ? 'ink' : 'text';
        return (
          <AnimatedPressable
            key={kind}
            role="radio"
            aria-label={t(`kinds.${kind}`)}
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Icon name={kind} size={20} color={color} />
            <AppText variant="bodyStrong" color={color}>
              {t(`kinds.${kind}`)}
            </AppText>
          </AnimatedPressable>
        );
      })}
    </View>
  );
}
