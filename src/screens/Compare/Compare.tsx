import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BeforeAfterSlider } from '../../components/design/BeforeAfterSlider/BeforeAfterSlider';
import { DesignThumbnail } from '../../components/design/DesignThumbnail/DesignThumbnail';
import { AnimatedPressable } from '../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { FadeInView } from '../../components/ui/FadeInView/FadeInView';
import { Screen } from '../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader/ScreenHeader';
import { Section } from '../../components/ui/Section/Section';
import { Tag } from '../../components/ui/Tag/Tag';
import { useDesignActions } from '../../hooks/useDesignActions';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useRequiredDesign } from '../../hooks/useRequiredDesign';
import { formatOption, OPTION_FIELDS } from '../../localization/formatOption';
import type { ScreenProps } from '../../navigation/routes';
import { usePlatformServices } from '../../platform';
import { usePhoto } from '../../store';
import type { Design } from '../../types';
import { getColumnWidth } from '../../utils/getColumnWidth';
import { getBoundingBox, getImageLayout } from '../../utils/imageLayout';
import { styles } from './Compare.style';

const SLIDER_ASPECT_RATIO = 1.2;
const SLIDER_MAX_ZOOM = 3;

interface DesignPair {
  first: Design;
  second: Design;
}

function ComparedDesign({ design, letter }: { design: Design; letter: string }) {
  const { t } = useTranslation();
  const { contentWidth } = useLayoutMetrics();
  const { openDesign } = useDesignActions(design);
  return (
    <AnimatedPressable
      aria-label={t('compare.open', { letter })}
      onPress={openDesign}
      style={styles.frame}
    >
      <DesignThumbnail design={design} size={getColumnWidth(contentWidth, 2, styles.pair.gap)} />
      <Tag label={letter} tone="overlay" style={styles.letter} />
    </AnimatedPressable>
  );
}

/** Options that differ are emphasised. */
function OptionTable({ first, second }: DesignPair) {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  return (
    <Card>
      {OPTION_FIELDS.map((field, index) => {
        const values = { first: formatOption(first, field), second: formatOption(second, field) };
        const valueProps =
          values.first === values.second
            ? ({ variant: 'body', color: 'textSecondary' } as const)
            : ({ variant: 'bodyStrong' } as const);
        const fieldLabel = (
          <AppText variant="section" color="plum" isCentered>
            {t(`fields.${field}`)}
          </AppText>
        );
        return (
          <View
            key={field}
            accessible
            aria-label={t('compare.row', { field: t(`fields.${field}`), ...values })}
            style={[styles.tableRow, index > 0 && styles.separated]}
          >
            {isLargeText && fieldLabel}
            <View style={styles.values}>
              <AppText {...valueProps} style={styles.value}>
                {values.first}
              </AppText>
              {!isLargeText && fieldLabel}
              <AppText {...valueProps} style={[styles.value, styles.secondValue]}>
                {values.second}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

/** Renders nothing unless both designs were made on one photo. */
function SharedPhotoSlider({ first, second }: DesignPair) {
  const { t } = useTranslation();
  const { files } = usePlatformServices();
  const { contentWidth } = useLayoutMetrics();
  const photo = usePhoto(first.photoId);
  if (!photo || first.photoId !== second.photoId || !first.result || !second.result) {
    return null;
  }

  const viewport = { width: contentWidth, height: Math.round(contentWidth / SLIDER_ASPECT_RATIO) };
  const corners = [first.result.nailBounds, second.result.nailBounds].flatMap(
    ({ left, top, width, height }) => [
      { x: left, y: top },
      { x: left + width, y: top + height },
    ],
  );
  return (
    <Section title={t('compare.samePhoto')} index={2}>
      <View style={styles.frame}>
        <BeforeAfterSlider
          before={{
            source: { uri: files.getUri(first.result.fileName) },
            label: t('compare.first'),
          }}
          after={{
            source: { uri: files.getUri(second.result.fileName) },
            label: t('compare.second'),
          }}
          label={t('compare.divider')}
          viewport={viewport}
          imageLayout={getImageLayout({
            image: photo,
            focus: getBoundingBox(corners),
            viewport,
            maxZoom: SLIDER_MAX_ZOOM,
          })}
        />
      </View>
    </Section>
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const first = useRequiredDesign(route.params.firstDesignId);
  const second = useRequiredDesign(route.params.secondDesignId);
  if (!first || !second) {
    return null;
  }
  return (
    <Screen header={<ScreenHeader title={t('compare.title')} />}>
      <FadeInView style={styles.pair}>
        <ComparedDesign design={first} letter={t('compare.first')} />
        <ComparedDesign design={second} letter={t('compare.second')} />
      </FadeInView>
      <FadeInView index={1}>
        <OptionTable first={first} second={second} />
      </FadeInView>
      <SharedPhotoSlider first={first} second={second} />
    </Screen>
  );
}
