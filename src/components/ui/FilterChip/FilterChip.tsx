import { Icon } from '../../../assets/icons/Icon';
import type { IconName } from '../../../assets/icons/iconPaths';
import { AnimatedPressable } from '../AnimatedPressable/AnimatedPressable';
import { AppText } from '../AppText/AppText';
import { styles } from './FilterChip.style';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A `tab` excludes its siblings. A `switch` combines with them. */
  role?: 'tab' | 'switch';
  icon?: IconName;
  isTrend?: boolean;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  role = 'tab',
  icon,
  isTrend,
}: FilterChipProps) {
  const color = isSelected ? 'ink' : 'text';
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'switch' ? isSelected : undefined}
      onPress={onPress}
      style={[styles.chip, isSelected && (isTrend ? styles.selectedTrend : styles.selected)]}
    >
      {icon && <Icon name={icon} size={15} color={color} isFilled={isSelected} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </AnimatedPressable>
  );
}
