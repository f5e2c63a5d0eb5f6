import type { TFunction } from 'i18next';

import { NAIL_COLORS, type ColorFamily } from '../../../data/colors';
import type { OptionField } from '../../../localization/formatOption';
import {
  NAIL_LENGTHS,
  NAIL_SHAPES,
  NAIL_STYLES,
  type DesignOptions,
  type Draft,
  type PhotoKind,
} from '../../../types';

export type ColorTab = 'trend' | ColorFamily;

export interface StepChoice {
  label: string;
  hint?: string;
  isSelected: boolean;
  isTrend?: boolean;
  /** What choosing it changes in the draft. */
  change: Partial<DesignOptions>;
}

interface StepContext {
  t: TFunction;
  draft: Draft;
  kind: PhotoKind;
  colorTab: ColorTab;
}

export function getStepChoices(
  step: OptionField,
  { t, draft, kind, colorTab }: StepContext,
): StepChoice[] {
  switch (step) {
    case 'color':
      return NAIL_COLORS.filter(color =>
        colorTab === 'trend' ? color.trend : color.family === colorTab,
      ).map(color => ({
        label: t(`colors.${color.id}`),
        isSelected: color.id === draft.colorId,
        isTrend: color.trend && colorTab !== 'trend',
        change: { colorId: color.id },
      }));
    case 'shape':
      return NAIL_SHAPES.map(shape => ({
        label: t(`shapes.${shape}`),
        hint: t(`shapeHints.${shape}`),
        isSelected: shape === draft.shape,
        change: { shape },
      }));
    case 'length':
      return NAIL_LENGTHS.map(length => ({
        label: t(`lengths.${length}`),
        hint: t(`freeEdges.${kind}.${length}`),
        isSelected: length === draft.length,
        change: { length },
      }));
    case 'style':
      return NAIL_STYLES.map(style => ({
        label: t(`styles.${style}`),
        isSelected: style === draft.style,
        change: { style },
      }));
  }
}
