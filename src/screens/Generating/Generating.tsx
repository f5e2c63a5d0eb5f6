import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRequiredDesign } from '../../hooks/useRequiredDesign';
import { createRestartAction } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/routes';
import { useAppServices } from '../../store';
import { GenerationFailure } from './GenerationFailure/GenerationFailure';
import { GenerationProgress } from './GenerationProgress/GenerationProgress';

export function GeneratingScreen({ navigation, route }: ScreenProps<'Generating'>) {
  const { designId } = route.params;
  const { triggerHaptic } = useAppServices().settings;
  const isFocused = useIsFocused();
  const design = useRequiredDesign(designId);
  const status = design?.status;

  useEffect(() => {
    if (status === 'done' && isFocused) {
      triggerHaptic('success');
      navigation.dispatch(createRestartAction('Result', { designId }));
    }
  }, [designId, isFocused, navigation, status, triggerHaptic]);

  if (!design) {
    return null;
  }
  return status === 'failed' ? (
    <GenerationFailure design={design} />
  ) : (
    <GenerationProgress design={design} />
  );
}
