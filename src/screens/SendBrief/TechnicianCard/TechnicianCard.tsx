import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FramedImage } from '../../../components/design/FramedImage/FramedImage';
import { NailPreview } from '../../../components/nail/NailPreview/NailPreview';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Tile } from '../../../components/ui/Tile/Tile';
import { Wordmark } from '../../../components/ui/Wordmark/Wordmark';
import { getNailColor } from '../../../data/colors';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { formatOption } from '../../../localization/formatOption';
import type { CapturableViewRef } from '../../../platform';
import { usePhoto } from '../../../store';
import type { Design } from '../../../types';
import { styles } from './TechnicianCard.style';

const DETAIL_FIELDS = ['shape', 'length', 'style'] as const;
const IMAGE_ASPECT_RATIO = 1.46;
const BEFORE_IMAGE_SIZE = { width: 52, height: 52 };

interface TechnicianCardProps {
  ref: CapturableViewRef;
  design: Design;
  brief: string;
}

/** Shared as an image. It repeats the brief, because some messengers drop a share's text. */
export function TechnicianCard({ ref, design, brief }: TechnicianCardProps) {
  const { t } = useTranslation();
  const { contentWidth } = useLayoutMetrics();
  const { kind, colorId, shape, length, result } = design;
  const photo = usePhoto(design.photoId);
  const imageWidth = contentWidth - 2 * styles.card.padding;

  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <View style={styles.header}>
          <AppText variant="section" color="inkSecondary">
            {t(`brief.services.${kind}`)}
          </AppText>
          <Wordmark isOnLightSurface />
        </View>
        {photo && result && (
          <FramedImage
            fileName={result.fileName}
            imageSize={photo}
            focus={result.nailBounds}
            size={{ width: imageWidth, height: imageWidth / IMAGE_ASPECT_RATIO }}
          />
        )}
        <View style={styles.body}>
          <View style={styles.colorRow}>
            <Tile style={styles.swatch}>
              <NailPreview {...{ kind, colorId, shape, length }} style="plain" height={44} />
            </Tile>
            <View style={styles.colorText}>
              <AppText variant="heading" color="ink">
                {formatOption(design, 'color')}
              </AppText>
              <AppText variant="label" color="inkSecondary">
                {getNailColor(colorId).hex}
              </AppText>
            </View>
            {photo && result && (
              <View style={styles.before}>
                <FramedImage
                  fileName={photo.thumbnailFileName}
                  imageSize={photo}
                  focus={result.nailBounds}
                  size={BEFORE_IMAGE_SIZE}
                  style={styles.beforeImage}
                />
                <AppText variant="tag" color="inkSecondary">
                  {t('common.before')}
                </AppText>
              </View>
            )}
          </View>
          <View style={[styles.section, styles.details]}>
            {DETAIL_FIELDS.map(field => (
              <View key={field} accessible style={styles.detail}>
                <AppText variant="section" color="inkSecondary">
                  {t(`fields.${field}`)}
                </AppText>
                <AppText variant="bodyStrong" color="ink">
                  {formatOption(design, field)}
                </AppText>
                {field === 'length' && (
                  <AppText variant="caption" color="inkSecondary">
                    {t(`freeEdges.${kind}.${length}`)}
                  </AppText>
                )}
              </View>
            ))}
          </View>
          {brief.trim() !== '' && (
            <View style={styles.section}>
              <AppText color="ink">{brief}</AppText>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
