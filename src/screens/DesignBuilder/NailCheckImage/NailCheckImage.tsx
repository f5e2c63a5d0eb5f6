import Svg, { Path } from 'react-native-svg';

import { FramedImage } from '../../../components/design/FramedImage/FramedImage';
import { colors } from '../../../theme';
import type { NailOutline, Photo, Rectangle, Size } from '../../../types';
import { getBoundingBox } from '../../../utils/imageLayout';

/** In points on screen. */
const OUTLINE_WIDTH = 1.6;
/** The part of a photo to keep while its nails are unknown, as a fraction of each side. */
const DEFAULT_FOCUS_RATIO = 0.5;

function getCenterRegion({ width, height }: Size): Rectangle {
  const inset = (1 - DEFAULT_FOCUS_RATIO) / 2;
  return {
    left: width * inset,
    top: height * inset,
    width: width * DEFAULT_FOCUS_RATIO,
    height: height * DEFAULT_FOCUS_RATIO,
  };
}

interface NailCheckImageProps {
  photo: Photo;
  outlines: readonly NailOutline[];
  size: Size;
  isThumbnail?: boolean;
}

/** The photo with an outline around each nail that was found. */
export function NailCheckImage({
  photo,
  outlines,
  size,
  isThumbnail = false,
}: NailCheckImageProps) {
  const imageSize = { width: photo.width, height: photo.height };
  const focus = getBoundingBox(outlines.flat()) ?? getCenterRegion(photo);
  const path = outlines
    .map(outline => `M${outline.map(({ x, y }) => `${x} ${y}`).join('L')}Z`)
    .join('');
  const strokeWidth = (OUTLINE_WIDTH * photo.width) / size.width;
  return (
    <FramedImage
      fileName={isThumbnail ? photo.thumbnailFileName : photo.fileName}
      imageSize={imageSize}
      focus={focus}
      size={size}
      maxZoom={1}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${photo.width} ${photo.height}`} aria-hidden>
        <Path
          d={path}
          fill="none"
          stroke={colors.white}
          strokeWidth={strokeWidth * 2}
          strokeLinejoin="round"
        />
        <Path
          d={path}
          fill={colors.accent}
          fillOpacity={0.15}
          stroke={colors.accent}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      </Svg>
    </FramedImage>
  );
}
