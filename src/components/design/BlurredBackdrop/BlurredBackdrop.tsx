import { Image } from 'react-native';

import { useFileSource } from '../../../hooks/useFileSource';
import { styles } from './BlurredBackdrop.style';

const BLUR_RADIUS = 20;

/** Fills the area that a fitted photo leaves uncovered. The parent must hide its overflow. */
export function BlurredBackdrop({ fileName }: { fileName: string }) {
  return <Image source={useFileSource(fileName)} blurRadius={BLUR_RADIUS} style={styles.image} />;
}
