import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { TextButton } from '../../../components/ui/TextButton/TextButton';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import type { Photo } from '../../../types';
import { NailCheckImage } from '../NailCheckImage/NailCheckImage';
import { useNailCheckSummary } from '../useNailCheckSummary';

const IMAGE_HEIGHT_RATIO = 0.43;

interface NailCheckSheetProps {
  photo: Photo;
  onChangePhoto: () => void;
}

export function NailCheckSheet({ photo, onChangePhoto }: NailCheckSheetProps) {
  const { t } = useTranslation();
  const { closeOverlay } = useFeedback();
  const { contentWidth, windowHeight } = useLayoutMetrics();
  const { outcome, outlines, statusText, isRetakeAdvised } = useNailCheckSummary(photo.id);

  function changePhoto() {
    closeOverlay();
    onChangePhoto();
  }

  return (
    <>
      <NailCheckImage
        photo={photo}
        outlines={outlines}
        size={{ width: contentWidth, height: windowHeight * IMAGE_HEIGHT_RATIO }}
      />
      <View accessible>
        <AppText variant="button">{statusText}</AppText>
        <AppText color="textSecondary">{t(`nailCheck.messages.${outcome}`)}</AppText>
      </View>
      {isRetakeAdvised ? (
        <>
          <Button icon="camera" label={t('nailCheck.retake')} onPress={changePhoto} />
          <TextButton label={t('nailCheck.keep')} onPress={closeOverlay} />
        </>
      ) : (
        <>
          <Button label={t('nailCheck.keep')} onPress={closeOverlay} />
          <TextButton label={t('nailCheck.change')} onPress={changePhoto} />
        </>
      )}
    </>
  );
}
