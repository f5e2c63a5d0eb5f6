import { View, type StyleProp, type ViewStyle } from 'react-native';

import { GlossSweep } from '../GlossSweep/GlossSweep';
import { styles } from './Skeleton.style';

export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.skeleton, style]}>
      <GlossSweep />
    </View>
  );
}
