import Svg, { Path } from 'react-native-svg';

import { createNailGeometry, createOutlinePath } from '../../components/nail/nailGeometry';
import { NailGroup } from '../../components/nail/NailGroup/NailGroup';
import { colors } from '../../theme';
import type { DesignOptions } from '../../types';
import { ICON_PATHS } from '../icons/iconPaths';

const OPTIONS: DesignOptions = {
  colorId: 'fuchsia',
  shape: 'almond',
  length: 'medium',
  style: 'ombre',
};
const BARE_NAIL_PATH = createOutlinePath(createNailGeometry('hand', OPTIONS.shape, OPTIONS.length));
const BARE_NAIL_TRANSFORMS = [
  'translate(-98 22) rotate(-16) scale(0.8)',
  'translate(98 22) rotate(16) scale(0.8)',
];
const STAR_TRANSFORMS = [
  'translate(92 -240) scale(2.8)',
  'translate(56 -252) scale(1.3)',
  'translate(-136 -222) scale(1.8)',
];

/** One polished nail between two bare ones. Fills its parent. */
export function EmptyIllustration() {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-190 -280 380 380">
      {BARE_NAIL_TRANSFORMS.map(transform => (
        <Path
          key={transform}
          d={BARE_NAIL_PATH}
          transform={transform}
          fill={colors.paper}
          stroke={colors.inkSecondary}
          strokeWidth={4}
          strokeDasharray="11 11"
          strokeLinecap="round"
        />
      ))}
      <NailGroup kind="hand" options={OPTIONS} transforms={['translate(0 12) scale(1.1)']} />
      {STAR_TRANSFORMS.map(transform => (
        <Path key={transform} d={ICON_PATHS.star} transform={transform} fill={colors.accent} />
      ))}
    </Svg>
  );
}
