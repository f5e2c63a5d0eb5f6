import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

export function createFakeSafeAreaProvider(top: number, bottom: number) {
  const insets = { top, bottom, left: 0, right: 0 };

  return function FakeSafeAreaProvider({ children }: PropsWithChildren) {
    const { width, height } = useWindowDimensions();
    return (
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
}
