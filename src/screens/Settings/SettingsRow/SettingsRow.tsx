import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import type { IconName } from '../../../assets/icons/iconPaths';
import { AnimatedPressable } from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { styles } from './SettingsRow.style';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  /** The first row of a card has no separator above it. */
  isFirst?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
  /** The value or control of a row that is not a button. */
  children?: ReactNode;
}

export function SettingsRow({
  icon,
  label,
  isFirst,
  isDestructive,
  onPress,
  children,
}: SettingsRowProps) {
  const style = [styles.row, !isFirst && styles.separated];
  const title = (
    <>
      <Icon name={icon} color={isDestructive ? 'danger' : 'plum'} />
      <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <AnimatedPressable aria-label={label} onPress={onPress} style={style}>
      {title}
      {!isDestructive && <Icon name="chevronRight" size={16} color="plum" />}
    </AnimatedPressable>
  ) : (
    <View style={style}>
      {title}
      {children}
    </View>
  );
}
