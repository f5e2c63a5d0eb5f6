import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import { AnimatedPressable } from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { SelectionMark } from '../../../components/ui/SelectionMark/SelectionMark';
import { Tile } from '../../../components/ui/Tile/Tile';
import { styles } from './OptionTile.style';

interface OptionTileProps {
  label: string;
  hint?: string;
  isSelected: boolean;
  isTrend?: boolean;
  onPress: () => void;
  /** The option's drawing. */
  children: ReactNode;
}

export function OptionTile({
  label,
  hint,
  isSelected,
  isTrend,
  onPress,
  children,
}: OptionTileProps) {
  return (
    <AnimatedPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.pressable}
    >
      {isSelected && <View style={styles.ring} />}
      <Tile style={styles.tile}>
        {children}
        <View style={styles.text}>
          <AppText variant="label" color="ink" isCentered style={styles.label}>
            {label}
          </AppText>
          {hint !== undefined && (
            <AppText variant="caption" color="inkSecondary" isCentered style={styles.label}>
              {hint}
            </AppText>
          )}
        </View>
      </Tile>
      {isTrend && (
        <View style={styles.trendMark}>
          <Icon name="star" size={11} color="ink" isFilled />
        </View>
      )}
      {isSelected && <SelectionMark isSelected style={styles.selectionMark} />}
    </AnimatedPressable>
  );
}
