import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Icon } from '../../assets/icons/Icon';
import { GuideIllustration } from '../../assets/illustrations/GuideIllustration';
import { PhotoTips } from '../../components/design/PhotoTips/PhotoTips';
import { StoreButton } from '../../components/design/StoreButton/StoreButton';
import { StoredImage } from '../../components/design/StoredImage/StoredImage';
import { AnimatedPressable } from '../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { FadeInView } from '../../components/ui/FadeInView/FadeInView';
import { GlossSweep } from '../../components/ui/GlossSweep/GlossSweep';
import { HorizontalList } from '../../components/ui/HorizontalList/HorizontalList';
import { InlineNotice } from '../../components/ui/InlineNotice/InlineNotice';
import { Screen } from '../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader/ScreenHeader';
import { Section } from '../../components/ui/Section/Section';
import { SAMPLE_PHOTOS } from '../../data/samples';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import type { ScreenProps } from '../../navigation/routes';
import { usePlatformServices } from '../../platform';
import { logError } from '../../services/common/logError';
import { useAppServices, useRecentPhotos } from '../../store';
import type { PhotoKind } from '../../types';
import { styles } from './Capture.style';
import { KindSwitch } from './KindSwitch/KindSwitch';

const GUIDE_HEIGHT_RATIO = 0.235;

/** Reads the permission again when the user returns from the system settings. */
function useIsLibraryBlocked(): boolean {
  const { permissions } = usePlatformServices();
  const isAppActive = useIsAppActive();
  const [isBlocked, setIsBlocked] = useState(false);
  useEffect(() => {
    if (isAppActive) {
      permissions.isLibraryBlocked().then(setIsBlocked, logError);
    }
  }, [isAppActive, permissions]);
  return isBlocked;
}

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>) {
  const { t } = useTranslation();
  const { permissions } = usePlatformServices();
  const { draft, photos } = useAppServices();
  const { showDialog } = useFeedback();
  const { windowHeight, isLargeText } = useLayoutMetrics();
  const [kind, setKind] = useState<PhotoKind>(route.params?.kind ?? 'hand');
  const recentPhotos = useRecentPhotos(kind);
  const isLibraryBlocked = useIsLibraryBlocked();
  const openBuilder = () => navigation.navigate('DesignBuilder');
  const { activeSource, importPhoto } = usePhotoImport(openBuilder);
  const settingsAction = useOpenSettingsAction();

  function pickFromLibrary() {
    importPhoto('library', () => photos.pickFromLibrary(kind));
  }

  async function openCamera() {
    const permission = await permissions.requestCamera().catch(error => {
      logError(error);
      return 'unavailable';
    });
    if (permission === 'granted') {
      navigation.navigate('Camera', { kind });
      return;
    }
    const libraryActions = isLibraryBlocked
      ? []
      : [{ label: t('capture.chooseFromLibrary'), onPress: pickFromLibrary }];
    const isDenied = permission === 'denied';
    showDialog({
      icon: 'camera',
      ...t(isDenied ? 'capture.cameraDenied' : 'capture.errors.camera_unavailable', {
        returnObjects: true,
      }),
      actions: isDenied ? [settingsAction, ...libraryActions] : libraryActions,
      dismissLabel: t('common.notNow'),
    });
  }

  function selectRecentPhoto(photoId: string) {
    draft.selectPhoto(photoId);
    openBuilder();
  }

  const buttonStyle = isLargeText ? undefined : styles.column;

  return (
    <Screen
      header={
        <ScreenHeader title={t('capture.title')}>
          <StoreButton />
        </ScreenHeader>
      }
    >
      <KindSwitch kind={kind} onChange={setKind} />
      <FadeInView>
        <Card style={styles.guideCard}>
          <View style={{ height: windowHeight * GUIDE_HEIGHT_RATIO }}>
            <GuideIllustration kind={kind} />
          </View>
          <PhotoTips kind={kind} />
        </Card>
      </FadeInView>
      <FadeInView index={1} style={[styles.row, isLargeText && styles.stacked]}>
        <Button
          icon="camera"
          label={t('capture.camera')}
          onPress={openCamera}
          style={buttonStyle}
        />
        {!isLibraryBlocked && (
          <Button
            variant="secondary"
            icon="image"
            label={t('capture.library')}
            isLoading={activeSource === 'library'}
            onPress={pickFromLibrary}
            style={buttonStyle}
          />
        )}
      </FadeInView>
      {isLibraryBlocked && (
        <InlineNotice
          icon="imageOff"
          message={t('capture.libraryBlocked')}
          action={settingsAction}
        />
      )}
      <View style={styles.privacy}>
        <Icon name="lock" size={16} color="plum" />
        <AppText variant="caption" color="textSecondary">
          {t('capture.privacy')}
        </AppText>
      </View>
      {recentPhotos.length > 0 && (
        <Section title={t('capture.recent')} index={2}>
          <HorizontalList gap={10}>
            {recentPhotos.map((photo, index) => (
              <AnimatedPressable
                key={photo.id}
                aria-label={t('capture.recentPhoto', { position: index + 1 })}
                onPress={() => selectRecentPhoto(photo.id)}
              >
                <StoredImage fileName={photo.thumbnailFileName} style={styles.recentPhoto} />
              </AnimatedPressable>
            ))}
          </HorizontalList>
        </Section>
      )}
      <Section title={t('capture.samples')} index={3}>
        <View style={styles.row}>
          {SAMPLE_PHOTOS.filter(sample => sample.kind === kind).map(sample => (
            <AnimatedPressable
              key={sample.id}
              aria-label={t(`samples.${sample.id}`)}
              aria-busy={activeSource === sample.id}
              onPress={() => importPhoto(sample.id, () => photos.importSample(sample))}
              style={[styles.column, styles.sample]}
            >
              <Image
                source={sample.source}
                accessibilityIgnoresInvertColors
                style={styles.sampleImage}
              />
              {activeSource === sample.id && <GlossSweep />}
            </AnimatedPressable>
          ))}
        </View>
      </Section>
    </Screen>
  );
}
