import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NailPreview } from '../../../components/nail/NailPreview/NailPreview';
import { Tile } from '../../../components/ui/Tile/Tile';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { formatBrief } from '../../../localization/formatBrief';
import type { DesignOptions, Photo, PhotoKind } from '../../../types';
import { NailCheckButton } from '../NailCheckButton/NailCheckButton';
import { styles } from './PreviewRow.style';

const HEIGHTS = { compact: 84, regular: 122, wide: 168 };

interface PreviewRowProps {
  photo: Photo | undefined;
  kind: PhotoKind;
  options: DesignOptions;
  onChangePhoto: () => void;
}

/** The photo with its nail check, beside a live drawing of the choices. */
export function PreviewRow({ photo, kind, options, onChangePhoto }: PreviewRowProps) {
  const { t } = useTranslation();
  const { isCompact, isWide, isLargeText } = useLayoutMetrics();
  const fullHeight = isWide ? HEIGHTS.wide : HEIGHTS.regular;
  const height = isCompact ? HEIGHTS.compact : fullHeight;
  return (
    <View style={[styles.row, isLargeText && styles.stacked]}>
      {photo && <NailCheckButton photo={photo} height={height} onChangePhoto={onChangePhoto} />}
      <Tile
        accessible
        role="img"
        aria-label={t('builder.preview', { brief: formatBrief(options) })}
        style={[styles.preview, !isLargeText && styles.previewBesidePhoto]}
      >
        <NailPreview
          kind={kind}
          {...options}
          nailCount={5}
          height={height - 2 * styles.preview.padding}
        />
      </Tile>
    </View>
  );
}
