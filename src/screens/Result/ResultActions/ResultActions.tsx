import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import { OptionChips } from '../../../components/design/OptionChips/OptionChips';
import { AnimatedPressable } from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { BottomBar } from '../../../components/ui/BottomBar/BottomBar';
import { Button } from '../../../components/ui/Button/Button';
import { useDesignActions } from '../../../hooks/useDesignActions';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { useOpenSettingsAction } from '../../../hooks/useOpenSettingsAction';
import { useErrorDialog } from '../../../hooks/useErrorDialog';
import { useAppServices } from '../../../store';
import type { Design } from '../../../types';
import { styles } from './ResultActions.style';

export function ResultActions({ design }: { design: Design }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, sharing } = useAppServices();
  const { showDialog, showToast } = useFeedback();
  const { isLargeText } = useLayoutMetrics();
  const { confirmDelete } = useDesignActions(design);
  const showError = useErrorDialog();
  const settingsAction = useOpenSettingsAction();
  const [isSaving, setIsSaving] = useState(false);

  async function saveToPhotos() {
    setIsSaving(true);
    const outcome = await sharing.saveToPhotos(design.id);
    setIsSaving(false);
    if (outcome === 'saved') {
      showToast(t('result.saved'));
    } else if (outcome === 'denied') {
      showDialog({
        icon: 'image',
        ...t('result.saveDenied', { returnObjects: true }),
        actions: [settingsAction],
        dismissLabel: t('common.notNow'),
      });
    } else {
      showError(outcome);
    }
  }

  function tryVariation() {
    draft.loadFromDesign(design.id);
    navigation.navigate('DesignBuilder', { isVariation: true });
  }

  const actions = [
    { icon: 'download', label: t('result.save'), onPress: saveToPhotos, isBusy: isSaving },
    { icon: 'refresh', label: t('result.variation'), onPress: tryVariation, isBusy: false },
    { icon: 'trash', label: t('common.delete'), onPress: confirmDelete, isBusy: false },
  ] as const;

  return (
    <BottomBar isRaised>
      <OptionChips options={design} />
      <Button
        icon="send"
        label={t('result.send')}
        onPress={() => navigation.navigate('SendBrief', { designId: design.id })}
      />
      <View style={!isLargeText && styles.row}>
        {actions.map(({ icon, label, onPress, isBusy }, index) => (
          <AnimatedPressable
            key={icon}
            aria-label={label}
            disabled={isBusy}
            onPress={onPress}
            style={
              isLargeText ? styles.inlineAction : [styles.action, index > 0 && styles.separated]
            }
          >
            <Icon name={icon} color="plum" />
            <AppText variant="label">{label}</AppText>
          </AnimatedPressable>
        ))}
      </View>
    </BottomBar>
  );
}
