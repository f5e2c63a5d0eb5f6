import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { BeforeAfterSlider } from '../../../components/design/BeforeAfterSlider/BeforeAfterSlider';
import { BlurredBackdrop } from '../../../components/design/BlurredBackdrop/BlurredBackdrop';
import { useElementSize } from '../../../hooks/useElementSize';
import { useFileSource } from '../../../hooks/useFileSource';
import { useIsFileMissing } from '../../../hooks/useIsFileMissing';
import { radii, sizes, spacing } from '../../../theme';
import type { DesignResult, Photo, Size } from '../../../types';
import { getImageLayout } from '../../../utils/imageLayout';
import { styles } from './ResultViewer.style';

const NAIL_MARGIN_RATIO = 0.015;
/** The header's buttons and the action panel lie over these edges. */
const COVERED_EDGES = { top: sizes.touchTarget + spacing.md, bottom: radii.dialog };

interface ResultViewerProps {
  photo: Photo;
  result: DesignResult;
}

/** Fills its space with the photo as far as that crops no nail, over a blurred copy. */
export function ResultViewer({ photo, result }: ResultViewerProps) {
  const { t } = useTranslation();
  const [viewport, handleLayout] = useElementSize();
  const beforeSource = useFileSource(photo.fileName);
  const afterSource = useFileSource(result.fileName);

  const isPhotoMissing = useIsFileMissing(photo.fileName);

  function renderImages(size: Size) {
    const imageLayout = getImageLayout({
      image: photo,
      focus: result.nailBounds,
      viewport: size,
      marginRatio: NAIL_MARGIN_RATIO,
      insets: COVERED_EDGES,
    });
    return isPhotoMissing ? (
      <Image source={afterSource} style={[styles.image, imageLayout]} />
    ) : (
      <BeforeAfterSlider
        before={{ source: beforeSource, label: t('common.before') }}
        after={{ source: afterSource, label: t('common.after') }}
        label={t('slider.label')}
        viewport={size}
        imageLayout={imageLayout}
        labelBottom={radii.dialog + spacing.md}
        isZoomable
      />
    );
  }

  return (
    <View testID="result-viewer" onLayout={handleLayout} style={styles.viewer}>
      <BlurredBackdrop fileName={photo.thumbnailFileName} />
      <View style={StyleSheet.absoluteFill}>{viewport && renderImages(viewport)}</View>
    </View>
  );
}
