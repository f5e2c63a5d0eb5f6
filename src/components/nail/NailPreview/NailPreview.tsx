import { memo } from 'react';
import Svg from 'react-native-svg';

import type { DesignOptions, NailLength, PhotoKind } from '../../../types';
import { getNailHeight } from '../nailGeometry';
import { NailGroup } from '../NailGroup/NailGroup';

const MARGIN = 16;

interface NailLayout {
  halfWidth: number;
  transforms: string[];
}

const SINGLE: NailLayout = { halfWidth: 50, transforms: ['translate(0 0)'] };

const TRIO: NailLayout = {
  halfWidth: 180,
  transforms: [
    'translate(-112 0) rotate(-10) scale(0.94)',
    'translate(0 -6)',
    'translate(112 0) rotate(10) scale(0.94)',
  ],
};

const FULL_SETS: Record<PhotoKind, NailLayout> = {
  hand: {
    halfWidth: 282,
    transforms: [
      'translate(-220 6) rotate(-7) scale(1.04 0.96)',
      'translate(-103 -4) rotate(-3) scale(0.94)',
      'translate(8 -8)',
      'translate(118 -4) rotate(4) scale(0.94)',
      'translate(220 6) rotate(10) scale(0.78)',
    ],
  },
  foot: {
    halfWidth: 205,
    transforms: [
      'translate(-140 0) rotate(-4) scale(1.14 1.05)',
      'translate(-32 -26) rotate(1) scale(0.68)',
      'translate(44 -20) rotate(6) scale(0.62)',
      'translate(113 -9) rotate(10) scale(0.56)',
      'translate(173 6) rotate(15) scale(0.47)',
    ],
  },
};

interface NailPreviewProps extends DesignOptions {
  kind: PhotoKind;
  height: number;
  nailCount?: 1 | 3 | 5;
  /** The length that fills `height`. Previews that share it are drawn to one scale. */
  referenceLength?: NailLength;
}

/** Fills its parent's width. */
export const NailPreview = memo(function NailPreviewComponent({
  kind,
  height,
  nailCount = 1,
  referenceLength,
  ...options
}: NailPreviewProps) {
  const layout = { 1: SINGLE, 3: TRIO, 5: FULL_SETS[kind] }[nailCount];
  const halfWidth = layout.halfWidth + MARGIN;
  const top = getNailHeight(kind, referenceLength ?? options.length) + MARGIN;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`${-halfWidth} ${-top} ${2 * halfWidth} ${top + MARGIN + 4}`}
    >
      <NailGroup kind={kind} options={options} transforms={layout.transforms} />
    </Svg>
  );
});
