import type { DesignOptions } from '../types';
import type { ColorId } from './colors';

const PRESET_DEFINITIONS = [
  {
    id: 'glazed_donut',
    category: 'trend',
    options: { colorId: 'ballet_slipper', shape: 'oval', length: 'medium', style: 'chrome_glazed' },
  },
  {
    id: 'classic_french',
    category: 'bridal',
    options: { colorId: 'milky_pink', shape: 'almond', length: 'medium', style: 'french' },
  },
  {
    id: 'plum_velvet',
    category: 'trend',
    options: { colorId: 'deep_plum', shape: 'coffin', length: 'long', style: 'cat_eye' },
  },
  {
    id: 'pearl_veil',
    category: 'bridal',
    options: { colorId: 'milky_white', shape: 'almond', length: 'long', style: 'chrome_glazed' },
  },
  {
    id: 'cherry_jelly',
    category: 'trend',
    options: { colorId: 'cherry_red', shape: 'squoval', length: 'short', style: 'jelly' },
  },
  {
    id: 'blush_aura',
    category: 'trend',
    options: { colorId: 'hot_pink', shape: 'oval', length: 'medium', style: 'aura' },
  },
  {
    id: 'fine_line',
    category: 'bridal',
    options: { colorId: 'rosy_beige', shape: 'squoval', length: 'short', style: 'micro_french' },
  },
  {
    id: 'lilac_fade',
    category: 'trend',
    options: { colorId: 'lilac_haze', shape: 'stiletto', length: 'long', style: 'ombre' },
  },
] as const;

export interface DesignPreset {
  id: (typeof PRESET_DEFINITIONS)[number]['id'];
  category: 'trend' | 'bridal';
  options: DesignOptions & { colorId: ColorId };
}

export const DESIGN_PRESETS: readonly DesignPreset[] = PRESET_DEFINITIONS;
