import { useTranslation } from 'react-i18next';

import { usePlatformServices } from '../platform';
import type { DialogAction } from './useFeedback';
import { useProblemDialog } from './useProblemDialog';

/** The button that opens the app's page in the system settings. */
export function useOpenSettingsAction(): DialogAction {
  const { t } = useTranslation();
  const { permissions } = usePlatformServices();
  const showProblem = useProblemDialog();
  return {
    label: t('common.openSettings'),
    onPress: () => permissions.openSettings().catch(() => showProblem('failed')),
  };
}
