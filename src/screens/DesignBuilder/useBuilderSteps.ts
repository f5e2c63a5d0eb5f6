import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { OPTION_FIELDS, type OptionField } from '../../localization/formatOption';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Tracks the current step. The header's Back, Android's back button and iOS's back swipe go to
 * the previous step, and leave the builder from the earliest step that the user has seen.
 */
export function useBuilderSteps(initialStep: OptionField) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [step, setStep] = useState(initialStep);
  const [earliestIndex, setEarliestIndex] = useState(OPTION_FIELDS.indexOf(initialStep));
  const stepIndex = OPTION_FIELDS.indexOf(step);
  const previousStep = stepIndex > earliestIndex ? OPTION_FIELDS[stepIndex - 1] : undefined;

  usePreventRemove(isFocused && previousStep !== undefined, ({ data: { action } }) => {
    if (previousStep && BACK_ACTION_TYPES.includes(action.type)) {
      setStep(previousStep);
    } else {
      navigation.dispatch(action);
    }
  });

  function goToStep(targetStep: OptionField) {
    setStep(targetStep);
    setEarliestIndex(Math.min(earliestIndex, OPTION_FIELDS.indexOf(targetStep)));
  }

  return { step, nextStep: OPTION_FIELDS[stepIndex + 1], goToStep };
}
