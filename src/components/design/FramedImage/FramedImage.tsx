import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFileSource } from '../../../hooks/useFileSource';
import type { Rectangle, Size } from '../../../types';
import { getImageLayout } from '../../../utils/imageLayout';
import { styles } from './FramedImage.style';

const DEFAULT_MAX_ZOOM = 3;
const BACKDROP_BLUR_RADIUS = 24;

interface FramedImageProps {
  fileName: string;
  imageSize: Size;
  /** The region to crop to, in pixels of `imageSize`. */
  focus?: Rectangle;
  size: Size;
  maxZoom?: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image, in the image's own bounds. */
  children?: ReactNode;
}

/** A stored image cropped to `focus`. A blurred copy fills any area that it leaves uncovered. */
export function FramedImage({
  fileName,
  imageSize,
  focus,
  size,
  maxZoom = DEFAULT_MAX_ZOOM,
  style,
  children,
}: FramedImageProps) {
  const source = useFileSource(fileName);
  const layout = getImageLayout({ image: imageSize, focus, viewport: size, maxZoom });
  const isLetterboxed = layout.left > 0 || layout.top > 0;
  return (
    <View style={[styles.frame, size, style]}>
      {isLetterboxed && (
        <Image source={source} blurRadius={BACKDROP_BLUR_RADIUS} style={StyleSheet.absoluteFill} />
      )}
      <View style={[styles.content, layout]}>
        <Image source={source} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </View>
  );
}
