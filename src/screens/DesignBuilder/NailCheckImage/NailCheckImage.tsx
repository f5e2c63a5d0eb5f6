import Svg, { Path } from 'react-native-svg';

import { FramedImage } from '../../../components/design/FramedImage/FramedImage';
import { StoredImage } from '../../../components/design/StoredImage/StoredImage';
import { colors } from '../../../theme';
import type { NailOutline, Photo, Rectangle, Size } from '../../../types';
import { getBoundingBox } from '../../../utils/imageLayout';
import { styles } from './NailCheckImage.style';

const STATUS_TAG_HEIGHT = 26;

interface NailCheckImageProps {
  photo: Photo;
  outlines: readonly NailOutline[];
  size: Size;
  isThumbnail?: boolean;
}

/** The photo, cropped to the nails that were found, with an outline around each. */
export function NailCheckImage({
  photo,
  outlines,
  size,
  isThumbnail = false,
}: NailCheckImageProps) {
  const fileName = isThumbnail ? photo.thumbnailFileName : photo.fileName;

  function renderOutlines(layout: Rectangle) {
    const path = outlines
      .map(outline => `M${outline.map(({ x, y }) => `${x} ${y}`).join('L')}Z`)
      .join('');
    const pixelsPerPoint = photo.width / layout.width;
    const strokeWidth = (isThumbnail ? 1.2 : 2) * pixelsPerPoint;
    return (
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${photo.width} ${photo.height}`}>
        <Path
          d={path}
          fill="none"
          stroke={colors.white}
          strokeWidth={strokeWidth * 2}
          strokeLinejoin="round"
        />
        <Path
          d={path}
          fill="none"
          stroke={colors.accent}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      </Svg>
    );
  }

  return outlines.length > 0 ? (
    <FramedImage
      fileName={fileName}
      imageSize={photo}
      focus={getBoundingBox(outlines.flat())}
      size={size}
      bottomInset={isThumbnail ? STATUS_TAG_HEIGHT : 0}
      renderOverlay={renderOutlines}
    />
  ) : (
    <StoredImage fileName={fileName} style={[styles.photo, size]} />
  );
}
