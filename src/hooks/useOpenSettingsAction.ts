import { useTranslation } from 'react-i18next';

import { usePlatformServices } from '../platform';
import type { DialogAction } from './useFeedback';
import { useErrorDialog } from './useErrorDialog';

/** The button that opens the app's page in the system settings. */
export function useOpenSettingsAction(): DialogAction {
  const { t } = useTranslation();
  const { permissions } = usePlatformServices();
  const showError = useErrorDialog();
  return {
    label: t('common.openSettings'),
    onPress: () => permissions.openSettings().catch(() => showError('failed')),
  };
}
