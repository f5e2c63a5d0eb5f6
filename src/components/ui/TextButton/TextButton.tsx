import { Icon } from '../../../assets/icons/Icon';
import { AnimatedPressable } from '../AnimatedPressable/AnimatedPressable';
import { AppText } from '../AppText/AppText';
import { Spinner } from '../Spinner/Spinner';
import { styles } from './TextButton.style';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  hasChevron?: boolean;
  isLoading?: boolean;
}

export function TextButton({
  label,
  onPress,
  hasChevron = false,
  isLoading = false,
}: TextButtonProps) {
  return (
    <AnimatedPressable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={styles.button}
    >
      {isLoading && <Spinner />}
      <AppText variant="bodyStrong" isCentered>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevronRight" size={16} color="plum" />}
    </AnimatedPressable>
  );
}
