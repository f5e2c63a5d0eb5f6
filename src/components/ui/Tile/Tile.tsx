import { View, type ViewProps } from 'react-native';

import { GradientFill } from '../GradientFill/GradientFill';
import { styles } from './Tile.style';

/** The neutral surface on which polish colours read true. */
export function Tile({ style, children, ...viewProps }: ViewProps) {
  return (
    <View style={[styles.tile, style]} {...viewProps}>
      <GradientFill name="tile" />
      {children}
    </View>
  );
}
