import type { Design } from '../types';
import { formatBrief } from './formatBrief';
import { i18n } from './i18n';

/** A design's name for screen readers, with its status unless it is done. */
export function formatDesignLabel(design: Design): string {
  const brief = formatBrief(design);
  return design.status === 'done'
    ? brief
    : i18n.t('design.labelWithStatus', { brief, status: i18n.t(`design.status.${design.status}`) });
}
