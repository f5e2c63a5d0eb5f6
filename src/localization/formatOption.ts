import { getNailColor } from '../data/colors';
import type { Draft } from '../types';
import { i18n } from './i18n';

export const OPTION_FIELDS = ['color', 'shape', 'length', 'style'] as const;

export type OptionField = (typeof OPTION_FIELDS)[number];
export type PartialOptions = Omit<Draft, 'photoId'>;

/** The name of the choice made for `field`, or null when there is none yet. */
export function formatOption(options: PartialOptions, field: OptionField): string | null {
  const { colorId, shape, length, style } = options;
  switch (field) {
    case 'color':
      return colorId && i18n.t(`colors.${getNailColor(colorId).id}`);
    case 'shape':
      return shape && i18n.t(`shapes.${shape}`);
    case 'length':
      return length && i18n.t(`lengths.${length}`);
    case 'style':
      return i18n.t(`styles.${style}`);
  }
}
