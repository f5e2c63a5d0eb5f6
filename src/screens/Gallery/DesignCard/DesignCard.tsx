import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DesignThumbnail } from '../../../components/design/DesignThumbnail/DesignThumbnail';
import {
  AnimatedPressable,
  type AnimatedPressableProps,
} from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { SelectionMark } from '../../../components/ui/SelectionMark/SelectionMark';
import { useDesignActions } from '../../../hooks/useDesignActions';
import { formatDesignLabel } from '../../../localization/formatDesignLabel';
import { formatOption } from '../../../localization/formatOption';
import type { Design } from '../../../types';
import { styles } from './DesignCard.style';

interface DesignCardProps {
  design: Design;
  width: number;
  /** Undefined unless the user is picking designs to compare. */
  isSelected: boolean | undefined;
  onToggleSelection: (designId: string) => void;
}

export const DesignCard = memo(function DesignCardComponent({
  design,
  width,
  isSelected,
  onToggleSelection,
}: DesignCardProps) {
  const { t } = useTranslation();
  const { openDesign, toggleFavorite, confirmDelete } = useDesignActions(design);
  const isSelecting = isSelected !== undefined;
  const isDone = design.status === 'done';

  const modeProps: Partial<AnimatedPressableProps> = isSelecting
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        disabled: !isDone,
        onPress: () => onToggleSelection(design.id),
      }
    : {
        onPress: openDesign,
        onLongPress: confirmDelete,
        accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
        onAccessibilityAction: confirmDelete,
      };

  return (
    <View style={{ width }}>
      <AnimatedPressable aria-label={formatDesignLabel(design)} {...modeProps} style={styles.card}>
        <DesignThumbnail design={design} size={width} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" style={styles.title}>
            {formatOption(design, 'color')}
          </AppText>
          <View style={styles.summary}>
            <AppText variant="caption" color="textSecondary">
              {formatOption(design, 'shape')} ·
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatOption(design, 'style')}
            </AppText>
          </View>
        </View>
        {isSelected && <View style={styles.ring} />}
        {isSelecting && isDone && (
          <SelectionMark isSelected={isSelected} style={styles.selectionMark} />
        )}
      </AnimatedPressable>
      {!isSelecting && isDone && (
        <View style={[styles.favorite, { top: width }]}>
          <IconButton
            icon="heart"
            variant="plain"
            label={t('common.favorite')}
            isOn={design.isFavorite}
            onPress={toggleFavorite}
          />
        </View>
      )}
    </View>
  );
});
