import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GuideIllustration } from '../../assets/illustrations/GuideIllustration';
import { AnimatedPressable } from '../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../components/ui/AppText/AppText';
import { BottomBar } from '../../components/ui/BottomBar/BottomBar';
import { Button } from '../../components/ui/Button/Button';
import { ContentColumn } from '../../components/ui/ContentColumn/ContentColumn';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { Screen } from '../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader/ScreenHeader';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import type { ScreenProps } from '../../navigation/routes';
import { usePlatformServices, type CameraViewHandle } from '../../platform';
import { logError } from '../../services/common/logError';
import { useAppServices } from '../../store';
import { spacing } from '../../theme';
import { styles } from './Camera.style';

type CameraStatus = 'starting' | 'ready' | 'capturing' | 'failed';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { CameraView, files } = usePlatformServices();
  const { photos } = useAppServices();
  const { showToast } = useFeedback();
  const isAppActive = useIsAppActive();
  const { activeSource, importPhoto } = usePhotoImport(() => navigation.replace('DesignBuilder'));
  const cameraRef = useRef<CameraViewHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // Most people hold the phone in their right hand.
  const [isLeftSide, setIsLeftSide] = useState(true);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const isLive = photoUri === null;
  const isImporting = activeSource !== null;

  // The original file holds location metadata, so it is deleted on a retake and on leaving.
  useEffect(
    () => () => {
      if (photoUri !== null) {
        files.deleteTemporaryFile(photoUri).catch(logError);
      }
    },
    [files, photoUri],
  );

  async function takePhoto() {
    setStatus('capturing');
    try {
      setPhotoUri((await cameraRef.current?.takePhoto()) ?? null);
    } catch (error) {
      logError(error);
      showToast(t('camera.captureFailed'), 'error');
    }
    setStatus(current => (current === 'capturing' ? 'ready' : current));
  }

  async function acceptPhoto(uri: string) {
    await importPhoto('camera', () => photos.importCameraPhoto(uri, kind));
    setPhotoUri(null);
  }

  if (status === 'failed' && isLive) {
    return (
      <Screen header={<ScreenHeader backIcon="close" />}>
        <EmptyState icon="camera" title={t('camera.errorTitle')} message={t('camera.errorMessage')}>
          <Button
            label={t('camera.useSystemCamera')}
            isLoading={isImporting}
            onPress={() => importPhoto('systemCamera', () => photos.takeWithSystemCamera(kind))}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <View style={styles.screen}>
      <ContentColumn style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <ScreenHeader
          backIcon="close"
          title={t(`camera.${isLeftSide ? 'left' : 'right'}.${kind}`)}
        />
      </ContentColumn>
      <View style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          // The session keeps running during the review, so that Retake is ready at once.
          isActive={isAppActive}
          isTorchOn={isTorchOn && isLive}
          onReady={camera => {
            setHasTorch(camera.hasTorch);
            setStatus('ready');
          }}
          onError={error => {
            logError(error);
            setStatus('failed');
          }}
          style={StyleSheet.absoluteFill}
        />
        {isLive ? (
          <View style={styles.guide}>
            <GuideIllustration kind={kind} isOverlay isMirrored={isLeftSide} />
          </View>
        ) : (
          <Image source={{ uri: photoUri }} resizeMode="contain" style={styles.photo} />
        )}
      </View>
      <BottomBar>
        <AppText role="status" variant="bodyStrong" isCentered>
          {isLive ? t(`camera.guide.${kind}`) : t('camera.review')}
        </AppText>
        {isLive ? (
          <View style={styles.controls}>
            <IconButton
              icon="compare"
              label={t('camera.flipGuide')}
              onPress={() => setIsLeftSide(!isLeftSide)}
            />
            <AnimatedPressable
              aria-label={t('camera.takePhoto')}
              disabled={status !== 'ready'}
              onPress={takePhoto}
              style={styles.shutter}
            >
              <View style={styles.shutterDisc} />
            </AnimatedPressable>
            <View style={styles.torch}>
              {hasTorch && (
                <IconButton
                  icon="torch"
                  label={t('camera.torch')}
                  isOn={isTorchOn}
                  onPress={() => setIsTorchOn(!isTorchOn)}
                />
              )}
            </View>
          </View>
        ) : (
          <View style={styles.reviewActions}>
            <Button
              variant="secondary"
              label={t('camera.retake')}
              isDisabled={isImporting}
              onPress={() => setPhotoUri(null)}
              style={styles.reviewButton}
            />
            <Button
              label={t('camera.usePhoto')}
              isLoading={isImporting}
              onPress={() => acceptPhoto(photoUri)}
              style={styles.reviewButton}
            />
          </View>
        )}
      </BottomBar>
    </View>
  );
}
