import { Icon } from '../../../assets/icons/Icon';
import type { IconName } from '../../../assets/icons/iconPaths';
import { AnimatedPressable } from '../AnimatedPressable/AnimatedPressable';
import { styles } from './IconButton.style';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` stays legible on a photo. */
  variant?: 'card' | 'overlay' | 'plain';
  /** Makes the button a switch, whose icon is filled while it is on. */
  isOn?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'card', isOn }: IconButtonProps) {
  return (
    <AnimatedPressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={isOn ? 'highlight' : 'text'} isFilled={isOn} />
    </AnimatedPressable>
  );
}
