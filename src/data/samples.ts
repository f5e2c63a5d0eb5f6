import type { ImageSourcePropType } from 'react-native';

import footDeep from '../assets/samples/foot_deep.jpg';
import footLight from '../assets/samples/foot_light.jpg';
import handDeep from '../assets/samples/hand_deep.jpg';
import handLight from '../assets/samples/hand_light.jpg';
import type { PhotoKind } from '../types';

export interface SamplePhoto {
  id: 'hand_light' | 'hand_deep' | 'foot_light' | 'foot_deep';
  kind: PhotoKind;
  source: ImageSourcePropType;
}

export const SAMPLE_PHOTOS: readonly SamplePhoto[] = [
  { id: 'hand_light', kind: 'hand', source: handLight },
  { id: 'hand_deep', kind: 'hand', source: handDeep },
  { id: 'foot_light', kind: 'foot', source: footLight },
  { id: 'foot_deep', kind: 'foot', source: footDeep },
];
