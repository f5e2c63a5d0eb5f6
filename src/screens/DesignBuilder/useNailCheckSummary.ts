import { useTranslation } from 'react-i18next';

import { useNailCheck } from '../../store';
import type { NailCheck } from '../../types';

const NAILS_PER_HAND_OR_FOOT = 5;

type NailCheckOutcome = 'checking' | 'unavailable' | 'none' | 'partial' | 'complete';

function getOutcome(check: NailCheck): NailCheckOutcome {
  if (check.status !== 'done') {
    return check.status;
  }
  if (check.outlines.length === 0) {
    return 'none';
  }
  return check.outlines.length % NAILS_PER_HAND_OR_FOOT === 0 ? 'complete' : 'partial';
}

export function useNailCheckSummary(photoId: string) {
  const { t } = useTranslation();
  const check = useNailCheck(photoId);
  const outcome = getOutcome(check);
  return {
    outcome,
    outlines: check.status === 'done' ? check.outlines : [],
    isRetakeAdvised: outcome === 'none' || outcome === 'partial',
    statusText:
      check.status === 'done'
        ? t('nailCheck.found', { count: check.outlines.length })
        : t(`nailCheck.${check.status}`),
  };
}
