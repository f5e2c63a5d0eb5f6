import { useTranslation } from 'react-i18next';

import { NailPreview } from '../../../components/nail/NailPreview/NailPreview';
import { AnimatedPressable } from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Tag } from '../../../components/ui/Tag/Tag';
import { Tile } from '../../../components/ui/Tile/Tile';
import type { DesignPreset } from '../../../data/presets';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { styles } from './PresetCard.style';

interface PresetCardProps {
  preset: DesignPreset;
  onPress: () => void;
}

export function PresetCard({ preset, onPress }: PresetCardProps) {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  const name = t(`presets.${preset.id}`);
  const category = t(`presetCategories.${preset.category}`);
  return (
    <AnimatedPressable aria-label={t('home.presetLabel', { name, category })} onPress={onPress}>
      <Tile style={[styles.tile, isLargeText && styles.wideTile]}>
        <Tag
          label={category}
          tone={preset.category}
          icon={preset.category === 'trend' ? 'star' : undefined}
          style={styles.tag}
        />
        <NailPreview kind="hand" {...preset.options} nailCount={3} height={70} />
        <AppText variant="bodyStrong" color="ink" isCentered>
          {name}
        </AppText>
      </Tile>
    </AnimatedPressable>
  );
}
