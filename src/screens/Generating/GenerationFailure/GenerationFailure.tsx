import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../../../assets/icons/iconPaths';
import { PhotoTips } from '../../../components/design/PhotoTips/PhotoTips';
import { StoreButton } from '../../../components/design/StoreButton/StoreButton';
import { StoredImage } from '../../../components/design/StoredImage/StoredImage';
import { AppText } from '../../../components/ui/AppText/AppText';
import { BottomBar } from '../../../components/ui/BottomBar/BottomBar';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { FadeInView } from '../../../components/ui/FadeInView/FadeInView';
import { IconBadge } from '../../../components/ui/IconBadge/IconBadge';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { Screen } from '../../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { Tag } from '../../../components/ui/Tag/Tag';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDesignActions } from '../../../hooks/useDesignActions';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { useStartDesign } from '../../../hooks/useStartDesign';
import { createRestartAction } from '../../../navigation/actions';
import { useAppServices, usePhoto } from '../../../store';
import type { Design, DesignErrorCode } from '../../../types';
import { styles } from './GenerationFailure.style';

const FAILURES: Record<DesignErrorCode, { icon: IconName; needsAnotherPhoto: boolean }> = {
  no_nails: { icon: 'searchOff', needsAnotherPhoto: true },
  refused: { icon: 'imageOff', needsAnotherPhoto: true },
  invalid_photo: { icon: 'imageOff', needsAnotherPhoto: true },
  missing_photo: { icon: 'imageOff', needsAnotherPhoto: true },
  timeout: { icon: 'clock', needsAnotherPhoto: false },
  cancelled: { icon: 'close', needsAnotherPhoto: false },
  interrupted: { icon: 'refresh', needsAnotherPhoto: false },
  network: { icon: 'offline', needsAnotherPhoto: false },
  server: { icon: 'alert', needsAnotherPhoto: false },
  storage_full: { icon: 'download', needsAnotherPhoto: false },
};

export function GenerationFailure({ design }: { design: Design }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, settings } = useAppServices();
  const { isCompact } = useLayoutMetrics();
  const { isStarting, retryDesign } = useStartDesign();
  const { confirmDelete } = useDesignActions(design);
  const photo = usePhoto(design.photoId);
  const errorCode = design.errorCode ?? 'server';
  const { icon, needsAnotherPhoto } = FAILURES[errorCode];
  const { title, message } = t(`generating.errors.${errorCode}`, { returnObjects: true });
  // With full storage the design was paid for, and the retry only downloads it.
  const isRefundable = errorCode !== 'storage_full';
  useAnnouncement(title);

  useEffect(() => {
    if (errorCode !== 'cancelled') {
      settings.triggerHaptic('error');
    }
  }, [errorCode, settings]);

  function chooseAnotherPhoto() {
    draft.loadFromDesign(design.id);
    navigation.dispatch(createRestartAction('Capture', { kind: design.kind }));
  }

  const header = (
    <ScreenHeader backIcon="close">
      <StoreButton />
      <IconButton icon="trash" label={t('common.delete')} onPress={confirmDelete} />
    </ScreenHeader>
  );

  const footer = (
    <BottomBar>
      {needsAnotherPhoto ? (
        <Button
          icon="camera"
          label={t('generating.chooseAnotherPhoto')}
          onPress={chooseAnotherPhoto}
        />
      ) : (
        <Button
          icon="refresh"
          label={t('common.retry')}
          isLoading={isStarting}
          onPress={() => retryDesign(design.id)}
        />
      )}
    </BottomBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <FadeInView style={styles.content}>
        <View style={styles.illustration}>
          {photo && (
            <View style={styles.frame}>
              <StoredImage
                fileName={photo.thumbnailFileName}
                style={[styles.photo, isCompact && styles.compactPhoto]}
              />
            </View>
          )}
          <IconBadge icon={icon} />
        </View>
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          isCentered
          style={styles.text}
        >
          {title}
        </AppText>
        {isRefundable && (
          <Tag
            label={t(design.isRefundPending ? 'generating.refundPending' : 'generating.notCharged')}
            icon={design.isRefundPending ? 'clock' : 'check'}
            tone={design.isRefundPending ? 'light' : 'success'}
            style={styles.charge}
          />
        )}
        <AppText color="textSecondary" isCentered style={styles.text}>
          {isRefundable && design.isRefundPending
            ? `${message} ${t('generating.refundPendingMessage')}`
            : message}
        </AppText>
        {needsAnotherPhoto && (
          <Card style={styles.tips}>
            <PhotoTips kind={design.kind} />
          </Card>
        )}
      </FadeInView>
    </Screen>
  );
}
