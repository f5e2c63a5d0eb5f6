import { View, type ViewStyle } from 'react-native';

import type { GradientViewProps } from '../../../src/platform';

export function BrowserGradientView({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  locations,
  style,
  ...viewProps
}: GradientViewProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) =>
    locations?.[index] === undefined ? color : `${color} ${locations[index] * 100}%`,
  );
  // react-native-web passes `backgroundImage` on to CSS.
  const gradientStyle = { backgroundImage: `linear-gradient(${angle}rad, ${stops.join(', ')})` };
  return <View {...viewProps} style={[style, gradientStyle as ViewStyle]} />;
}
