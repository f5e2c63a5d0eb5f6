import type { PropsWithChildren } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider as NativeSafeAreaProvider,
} from 'react-native-safe-area-context';

/** The initial metrics let the first frame render without waiting for a measurement. */
export function SafeAreaProvider({ children }: PropsWithChildren) {
  return (
    <NativeSafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
    </NativeSafeAreaProvider>
  );
}
