import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import { usePlatformServices } from '../../../platform';
import type { Design } from '../../../types';
import { NailPreview } from '../../nail/NailPreview/NailPreview';
import { Tag } from '../../ui/Tag/Tag';
import { Tile } from '../../ui/Tile/Tile';
import { styles } from './DesignThumbnail.style';

const STATUS_ICONS = { generating: 'clock', failed: 'refresh', missing: 'imageOff' } as const;
const MIN_SIZE_FOR_STATUS_TEXT = 130;

interface DesignThumbnailProps {
  design: Design;
  size: number;
}

/** A design's cropped result, or a drawing of its options while there is no image to show. */
export function DesignThumbnail({ design, size }: DesignThumbnailProps) {
  const { t } = useTranslation();
  const { files } = usePlatformServices();
  const { result, kind, colorId, shape, length, style } = design;
  // Restoring a design replaces `result`, which clears the failure.
  const [failedResult, setFailedResult] = useState<Design['result']>(null);
  const dimensions = { width: size, height: size };

  if (design.status === 'done' && result && result !== failedResult) {
    return (
      <View style={[styles.frame, dimensions]}>
        <Image
          source={{ uri: files.getUri(result.thumbnailFileName) }}
          accessibilityIgnoresInvertColors
          onError={() => setFailedResult(result)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  const status = design.status === 'done' ? 'missing' : design.status;
  return (
    <Tile style={[styles.drawing, dimensions]}>
      <NailPreview
        {...{ kind, colorId, shape, length, style }}
        nailCount={3}
        height={size * 0.45}
      />
      {size >= MIN_SIZE_FOR_STATUS_TEXT ? (
        <Tag label={t(`design.status.${status}`)} icon={STATUS_ICONS[status]} tone="overlay" />
      ) : (
        <Icon name={STATUS_ICONS[status]} size={16} color="inkSecondary" strokeWidth={2.4} />
      )}
    </Tile>
  );
}
