import { useMemo } from 'react';

import { usePlatformServices } from '../platform';

/** The `Image` source of one of the app's stored files. */
export function useFileSource(fileName: string): { uri: string } {
  const uri = usePlatformServices().files.getUri(fileName);
  return useMemo(() => ({ uri }), [uri]);
}
