import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFileSource } from '../../../hooks/useFileSource';
import type { Rectangle, Size } from '../../../types';
import { getImageLayout } from '../../../utils/imageLayout';
import { BlurredBackdrop } from '../BlurredBackdrop/BlurredBackdrop';
import { styles } from './FramedImage.style';

const MAX_ZOOM = 3;

interface FramedImageProps {
  fileName: string;
  imageSize: Size;
  /** The region to crop to, in pixels of `imageSize`. */
  focus: Rectangle;
  size: Size;
  /** The height at the bottom edge that a label covers. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image, in the image's own bounds. */
  renderOverlay?: (layout: Rectangle) => ReactNode;
}

/** A stored image cropped to `focus`. A blurred copy fills any area that it leaves uncovered. */
export function FramedImage({
  fileName,
  imageSize,
  focus,
  size,
  bottomInset = 0,
  style,
  renderOverlay,
}: FramedImageProps) {
  const source = useFileSource(fileName);
  const layout = getImageLayout({
    image: imageSize,
    focus,
    viewport: size,
    maxZoom: MAX_ZOOM,
    insets: { top: 0, bottom: bottomInset },
  });
  const isLetterboxed =
    layout.width < size.width || layout.top > 0 || layout.top + layout.height < size.height;
  return (
    <View style={[styles.frame, size, style]}>
      {isLetterboxed && <BlurredBackdrop fileName={fileName} />}
      <View style={[styles.content, layout]}>
        <Image source={source} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
        {renderOverlay?.(layout)}
      </View>
    </View>
  );
}
