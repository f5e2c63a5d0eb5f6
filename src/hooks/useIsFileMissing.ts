import { useEffect, useState } from 'react';

import { usePlatformServices } from '../platform';
import { logError } from '../services/common/logError';

/** False until the stored file is confirmed absent. */
export function useIsFileMissing(fileName: string | undefined): boolean {
  const { files } = usePlatformServices();
  const [missingFileName, setMissingFileName] = useState<string | null>(null);

  useEffect(() => {
    if (fileName !== undefined) {
      files
        .hasFile(fileName)
        .then(hasFile => setMissingFileName(hasFile ? null : fileName), logError);
    }
  }, [fileName, files]);

  return missingFileName === fileName;
}
