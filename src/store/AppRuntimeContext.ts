import { createContext, useContext } from 'react';

import type { AppRuntime } from '../services/createAppRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (runtime === null) {
    throw new Error('useAppRuntime was called outside AppRuntimeContext');
  }
  return runtime;
}
