import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '../store';
import type { Design } from '../types';
import { useFeedback } from './useFeedback';

export function useDesignActions({ id: designId, status }: Design) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { designs, settings } = useAppServices();
  const { showDialog, showToast } = useFeedback();

  function openDesign() {
    navigation.navigate(status === 'done' ? 'Result' : 'Generating', { designId });
  }

  async function toggleFavorite() {
    if ((await designs.toggleFavorite(designId)) === 'failed') {
      showToast(t('common.saveFailed'), 'error');
    }
  }

  async function deleteDesign() {
    const outcome = await designs.deleteDesign(designId);
    if (outcome === 'deleted') {
      showToast(t('design.delete.deleted'));
      return;
    }
    const isRecovered = outcome === 'recovered';
    showDialog({
      icon: isRecovered ? 'check' : 'alert',
      tone: isRecovered ? 'success' : 'error',
      ...t(`design.delete.${outcome}`, { returnObjects: true }),
    });
  }

  function confirmDelete() {
    settings.triggerHaptic('impact');
    showDialog({
      icon: 'trash',
      title: t('design.delete.title'),
      message: t('design.delete.message'),
      actions: [{ label: t('common.delete'), isDestructive: true, onPress: deleteDesign }],
    });
  }

  return { openDesign, toggleFavorite, confirmDelete };
}
