import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDesign } from '../store';
import type { Design } from '../types';

/** Returns the design that a screen shows, and leaves the screen once that design is deleted. */
export function useRequiredDesign(designId: string): Design | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const design = useDesign(designId);
  const isDeleted = design === undefined;

  useEffect(() => {
    // `isFocused` lags behind when another hook of the same screen has just left it.
    if (isDeleted && isFocused && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return design;
}
