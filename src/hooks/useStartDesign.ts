import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createRestartAction } from '../navigation/actions';
import { useAppServices } from '../store';
import type { StartOutcome } from '../types';
import { useFeedback } from './useFeedback';
import { useErrorDialog } from './useErrorDialog';

/** Starts the draft or retries a design, then shows the screen or dialog for the outcome. */
export function useStartDesign() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { generation } = useAppServices();
  const { showDialog, showToast } = useFeedback();
  const showError = useErrorDialog();
  const [isStarting, setIsStarting] = useState(false);

  async function runRequest(
    request: () => Promise<StartOutcome>,
    onStarted?: (designId: string) => void,
  ) {
    setIsStarting(true);
    const outcome = await request();
    setIsStarting(false);
    if (!navigation.isFocused()) {
      return;
    }
    switch (outcome.status) {
      case 'started':
        return onStarted?.(outcome.designId);
      case 'existing':
        showToast(t('builder.existing'), 'info');
        return navigation.dispatch(createRestartAction('Result', { designId: outcome.designId }));
      case 'no_credits':
        return navigation.navigate('Store', { isCreditRequired: true });
      case 'offline':
      case 'unreachable':
        return showDialog({
          icon: 'offline',
          tone: 'error',
          ...t(`builder.errors.${outcome.status}`, { returnObjects: true }),
        });
      case 'storage_full':
      case 'failed':
        return showError(outcome.status);
      case 'ignored':
        return;
    }
  }

  return {
    isStarting,
    startDesign: () =>
      runRequest(generation.startDesign, designId =>
        navigation.navigate('Generating', { designId }),
      ),
    /** For the Generating screen, which already watches the design. */
    retryDesign: (designId: string) => runRequest(() => generation.retryDesign(designId)),
    restoreDesign: (designId: string) =>
      runRequest(
        () => generation.retryDesign(designId),
        () => navigation.dispatch(StackActions.replace('Generating', { designId })),
      ),
  };
}
