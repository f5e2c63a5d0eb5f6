import { StyleSheet, View } from 'react-native';

import { usePlatformServices } from '../../../platform';
import { gradients, type GradientName } from '../../../theme';
import { styles } from './GradientFill.style';

interface GradientFillProps {
  name: GradientName;
  borderRadius?: number;
}

/** A background that fills its parent. iOS mis-sizes a gradient that has children of its own. */
export function GradientFill({ name, borderRadius = 0 }: GradientFillProps) {
  const { GradientView } = usePlatformServices();
  return (
    <View style={[styles.clip, { borderRadius }]}>
      <GradientView {...gradients[name]} style={StyleSheet.absoluteFill} />
    </View>
  );
}
