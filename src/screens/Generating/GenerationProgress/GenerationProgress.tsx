import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StoreButton } from '../../../components/design/StoreButton/StoreButton';
import { StoredImage } from '../../../components/design/StoredImage/StoredImage';
import { AppText } from '../../../components/ui/AppText/AppText';
import { BottomBar } from '../../../components/ui/BottomBar/BottomBar';
import { Button } from '../../../components/ui/Button/Button';
import { GlossSweep } from '../../../components/ui/GlossSweep/GlossSweep';
import { Screen } from '../../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { formatBrief } from '../../../localization/formatBrief';
import { useAppServices, usePhoto } from '../../../store';
import type { Design } from '../../../types';
import { styles } from './GenerationProgress.style';

const PHOTO_HEIGHT_RATIO = 0.46;

export function GenerationProgress({ design }: { design: Design }) {
  const { t } = useTranslation();
  const { generation } = useAppServices();
  const { windowHeight } = useLayoutMetrics();
  const photo = usePhoto(design.photoId);

  const footer = (
    <BottomBar>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => generation.cancelDesign(design.id)}
      />
    </BottomBar>
  );

  return (
    <Screen
      header={
        <ScreenHeader backIcon="close">
          <StoreButton />
        </ScreenHeader>
      }
      footer={footer}
    >
      <View style={styles.content}>
        {photo && (
          <View style={styles.glow}>
            <View style={styles.frame}>
              <StoredImage
                fileName={photo.fileName}
                style={[styles.photo, { height: windowHeight * PHOTO_HEIGHT_RATIO }]}
              />
              <GlossSweep />
            </View>
          </View>
        )}
        <AppText role="heading" variant="title" isCentered>
          {t('generating.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {formatBrief(design)}
        </AppText>
        <View
          accessible
          role="progressbar"
          aria-label={t('generating.title')}
          aria-busy
          style={styles.track}
        >
          <GlossSweep gradient="progress" />
        </View>
      </View>
    </Screen>
  );
}
