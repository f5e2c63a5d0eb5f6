import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import type { IconName } from '../../../assets/icons/iconPaths';
import { radii } from '../../../theme';
import { AnimatedPressable } from '../AnimatedPressable/AnimatedPressable';
import { AppText } from '../AppText/AppText';
import { GradientFill } from '../GradientFill/GradientFill';
import { Spinner } from '../Spinner/Spinner';
import { styles } from './Button.style';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  return (
    <AnimatedPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {variant !== 'secondary' && <GradientFill name={variant} borderRadius={radii.button} />}
      <View style={styles.border} />
      {isLoading ? <Spinner /> : icon && <Icon name={icon} />}
      <AppText variant="button" isCentered>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} />}
    </AnimatedPressable>
  );
}
