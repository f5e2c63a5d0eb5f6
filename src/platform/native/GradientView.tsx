import LinearGradient from 'react-native-linear-gradient';

import type { GradientViewProps } from '../device';

export function GradientView({ colors, locations, ...viewProps }: GradientViewProps) {
  return (
    <LinearGradient {...viewProps} colors={[...colors]} locations={locations && [...locations]} />
  );
}
