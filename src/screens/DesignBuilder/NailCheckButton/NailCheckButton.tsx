import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimatedPressable } from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { GlossSweep } from '../../../components/ui/GlossSweep/GlossSweep';
import { Tag } from '../../../components/ui/Tag/Tag';

import { useFeedback } from '../../../hooks/useFeedback';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import type { Photo } from '../../../types';
import { NailCheckImage } from '../NailCheckImage/NailCheckImage';
import { NailCheckSheet } from '../NailCheckSheet/NailCheckSheet';
import { useNailCheckSummary } from '../useNailCheckSummary';
import { styles } from './NailCheckButton.style';

const MIN_WIDTH = 108;

interface NailCheckButtonProps {
  photo: Photo;
  height: number;
  onChangePhoto: () => void;
}

/** The photo's thumbnail with the result of the free nail check. A tap enlarges it. */
export function NailCheckButton({ photo, height, onChangePhoto }: NailCheckButtonProps) {
  const { t } = useTranslation();
  const { showSheet } = useFeedback();
  const { isLargeText } = useLayoutMetrics();
  const { outcome, outlines, statusText, isRetakeAdvised } = useNailCheckSummary(photo.id);
  const label = t('nailCheck.label', { status: statusText });
  const size = { width: Math.max(height * 0.92, MIN_WIDTH), height };

  return (
    <AnimatedPressable
      aria-label={label}
      onPress={() =>
        showSheet(
          t('nailCheck.title'),
          <NailCheckSheet photo={photo} onChangePhoto={onChangePhoto} />,
        )
      }
      style={isLargeText && styles.row}
    >
      <View style={styles.photo}>
        <NailCheckImage photo={photo} outlines={outlines} size={size} isThumbnail />
        {outcome === 'checking' && <GlossSweep />}
      </View>
      <View style={isLargeText ? styles.statusBeside : styles.statusOver}>
        <Tag label={statusText} tone={isRetakeAdvised ? 'warning' : 'overlay'} style={styles.tag} />
      </View>
    </AnimatedPressable>
  );
}
