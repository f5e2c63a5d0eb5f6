import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PHOTO_SHORT_SIDE } from '../constants/limits';
import type { PhotoImportOutcome } from '../types';
import { useFeedback } from './useFeedback';

/** Runs one import at a time and explains its failure. `activeSource` names the running one. */
export function usePhotoImport(onImported: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const [activeSource, setActiveSource] = useState<string | null>(null);

  async function importPhoto(source: string, request: () => Promise<PhotoImportOutcome>) {
    if (activeSource !== null) {
      return;
    }
    setActiveSource(source);
    const outcome = await request();
    setActiveSource(null);
    if (outcome.status === 'failed') {
      showDialog({
        icon: outcome.errorCode === 'camera_unavailable' ? 'camera' : 'imageOff',
        tone: 'error',
        title: t(`capture.errors.${outcome.errorCode}.title`),
        message: t(`capture.errors.${outcome.errorCode}.message`, {
          minShortSide: MIN_PHOTO_SHORT_SIDE,
        }),
      });
    } else if (outcome.status === 'imported' && navigation.isFocused()) {
      onImported();
    }
  }

  return { activeSource, importPhoto };
}
