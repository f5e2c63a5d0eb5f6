import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../theme';
import { ICON_PATHS } from './iconPaths';

export function CreditIcon({ size }: { size: number }) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-3 -3 30 30">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset={0} stopColor="#FFF0B8" />
          <Stop offset={0.5} stopColor={colors.gold} />
          <Stop offset={1} stopColor="#E9A92C" />
        </LinearGradient>
      </Defs>
      <Circle cx={12} cy={12} r={15} fill={`url(#${gradientId})`} />
      <Path d={ICON_PATHS.star} fill="#5C3A00" />
    </Svg>
  );
}
