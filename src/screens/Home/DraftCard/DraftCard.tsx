import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import { StoredImage } from '../../../components/design/StoredImage/StoredImage';
import { AnimatedPressable } from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { useDraft, useHasUnfinishedDraft, usePhoto } from '../../../store';
import { styles } from './DraftCard.style';

/** Leads back to the builder. Renders nothing unless the user left choices there. */
export function DraftCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoId, colorId } = useDraft();
  const photo = usePhoto(photoId);
  const hasUnfinishedDraft = useHasUnfinishedDraft();

  if (!hasUnfinishedDraft || !photo || colorId === null) {
    return null;
  }
  return (
    <AnimatedPressable
      aria-label={t('home.continueDraft')}
      onPress={() => navigation.navigate('DesignBuilder')}
    >
      <Card style={styles.card}>
        <StoredImage fileName={photo.thumbnailFileName} style={styles.photo} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{t('home.continueDraft')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('home.continueDraftHint')}
          </AppText>
        </View>
        <Icon name="chevronRight" size={16} color="plum" />
      </Card>
    </AnimatedPressable>
  );
}
