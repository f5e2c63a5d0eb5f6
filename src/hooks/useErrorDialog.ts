import { useTranslation } from 'react-i18next';

import type { IconName } from '../assets/icons/iconPaths';
import { useFeedback } from './useFeedback';

const ERROR_ICONS = {
  storage_full: 'download',
  missing_file: 'imageOff',
  failed: 'alert',
} satisfies Record<string, IconName>;

/** Shows the failures that several actions share. */
export function useErrorDialog() {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  return function showError(errorCode: keyof typeof ERROR_ICONS) {
    showDialog({
      icon: ERROR_ICONS[errorCode],
      tone: 'error',
      ...t(`errors.${errorCode}`, { returnObjects: true }),
    });
  };
}
