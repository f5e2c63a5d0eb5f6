import { useTranslation } from 'react-i18next';

import { useAppServices } from '../store';
import { useFeedback } from './useFeedback';

export function useManageSubscription() {
  const { t } = useTranslation();
  const { purchases } = useAppServices();
  const { showDialog } = useFeedback();
  return async function manageSubscription() {
    if ((await purchases.openManage()) === 'failed') {
      showDialog({
        icon: 'alert',
        tone: 'error',
        ...t('settings.manageFailed', { returnObjects: true }),
      });
    }
  };
}
