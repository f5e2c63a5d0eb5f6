import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../theme';

const ASPECT_RATIO = 0.6;

/** An almond nail with a crescent. */
export function LogoMark({ height }: { height: number }) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={height * ASPECT_RATIO} height={height} viewBox="0 0 60 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset={0} stopColor="#FFB3DE" />
          <Stop offset={0.45} stopColor="#E055C3" />
          <Stop offset={1} stopColor={colors.accent} />
        </LinearGradient>
      </Defs>
      <Path
        d="M30 0C44 0 60 38 60 70 60 90 48 100 30 100S0 90 0 70C0 38 16 0 30 0Z"
        fill={`url(#${gradientId})`}
      />
      <Path d="M27 55a17.5 17.5 0 1 0 20.5 20A14.5 14.5 0 0 1 27 55Z" fill={colors.white} />
      <Path d="M24 14C17 24 12 38 11 50c4-11 9-24 15-34Z" fill={colors.white} opacity={0.75} />
    </Svg>
  );
}
