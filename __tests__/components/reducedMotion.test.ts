import { renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useCssAnimation } from '../../src/hooks/useCssAnimation';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const ANIMATION = { animationName: { to: { opacity: 1 } }, animationDuration: 100 };

test.each([
  [false, ANIMATION],
  [true, undefined],
])('useCssAnimation with reduced motion=%s', (isReduced, expectedStyle) => {
  jest.mocked(useReducedMotion).mockReturnValue(isReduced);

  expect(renderHook(() => useCssAnimation(ANIMATION)).result.current).toEqual(expectedStyle);
});
