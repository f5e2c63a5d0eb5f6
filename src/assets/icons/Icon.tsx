import Svg, { Path } from 'react-native-svg';

import { colors, type ColorName } from '../../theme';
import { ICON_PATHS, type IconName } from './iconPaths';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

export function Icon({ name, size = 22, color = 'text', strokeWidth = 1.9, isFilled }: IconProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={ICON_PATHS[name]}
        fill={isFilled ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
