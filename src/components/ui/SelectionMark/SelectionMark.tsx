import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import { styles } from './SelectionMark.style';

interface SelectionMarkProps {
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tick in a disc, or an empty ring. */
export function SelectionMark({ isSelected, style }: SelectionMarkProps) {
  return (
    <View style={[styles.mark, isSelected && styles.selected, style]}>
      {isSelected && <Icon name="check" size={14} strokeWidth={3.2} />}
    </View>
  );
}
