import { getNailColor } from '../data/colors';
import type { DesignOptions } from '../types';
import { i18n } from './i18n';

/** For example "Almond, medium, milky pink, French tip". */
export function formatBrief({ colorId, shape, length, style }: DesignOptions): string {
  return i18n.t('brief.template', {
    shape: i18n.t(`shapes.${shape}`),
    length: i18n.t(`lengths.${length}`).toLowerCase(),
    color: i18n.t(`colors.${getNailColor(colorId).id}`).toLowerCase(),
    style: i18n.t(`brief.styles.${style}`),
  });
}
