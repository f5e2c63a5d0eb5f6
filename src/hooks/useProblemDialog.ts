import { useTranslation } from 'react-i18next';

import type { IconName } from '../assets/icons/iconPaths';
import { useFeedback } from './useFeedback';

const PROBLEM_ICONS = {
  storage_full: 'download',
  missing_file: 'imageOff',
  failed: 'alert',
} satisfies Record<string, IconName>;

/** Shows the failures that several actions share. */
export function useProblemDialog() {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  return function showProblem(problem: keyof typeof PROBLEM_ICONS) {
    showDialog({
      icon: PROBLEM_ICONS[problem],
      tone: 'error',
      ...t(`problems.${problem}`, { returnObjects: true }),
    });
  };
}
