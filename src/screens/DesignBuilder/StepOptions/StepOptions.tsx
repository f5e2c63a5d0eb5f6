import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NailPreview } from '../../../components/nail/NailPreview/NailPreview';
import { AppText } from '../../../components/ui/AppText/AppText';
import { FadeInView } from '../../../components/ui/FadeInView/FadeInView';
import { FilterChip } from '../../../components/ui/FilterChip/FilterChip';
import { HorizontalList } from '../../../components/ui/HorizontalList/HorizontalList';
import { COLOR_FAMILIES, getNailColor } from '../../../data/colors';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import type { OptionField } from '../../../localization/formatOption';
import type { DesignOptions, Draft, PhotoKind } from '../../../types';
import { getColumnWidth } from '../../../utils/getColumnWidth';
import { OptionTile } from '../OptionTile/OptionTile';
import { getStepChoices, type ColorTab } from './getStepChoices';
import { styles } from './StepOptions.style';

const COLOR_TABS: readonly ColorTab[] = ['trend', ...COLOR_FAMILIES];

/** A toenail is about as wide as it is long, so it is drawn lower to fit a tile. */
const TOENAIL_HEIGHT_RATIO = 0.84;

interface GridMetrics {
  maxColumnCount: number;
  /** Fits the step's longest word at the default text size. */
  minTileWidth: number;
  nailHeight: number;
  compactNailHeight: number;
}

const GRIDS: Record<OptionField, GridMetrics> = {
  color: { maxColumnCount: 4, minTileWidth: 76, nailHeight: 70, compactNailHeight: 52 },
  shape: { maxColumnCount: 3, minTileWidth: 64, nailHeight: 136, compactNailHeight: 56 },
  length: { maxColumnCount: 2, minTileWidth: 64, nailHeight: 132, compactNailHeight: 56 },
  style: { maxColumnCount: 3, minTileWidth: 64, nailHeight: 84, compactNailHeight: 56 },
};

function getColumnCount(grid: GridMetrics, rowWidth: number, fontScale: number): number {
  const { gap } = styles.grid;
  const fittingCount = Math.floor((rowWidth + gap) / (grid.minTileWidth * fontScale + gap));
  return Math.min(fittingCount, grid.maxColumnCount);
}

function getInitialColorTab(colorId: string | null): ColorTab {
  const color = colorId === null ? null : getNailColor(colorId);
  return color === null || color.trend ? 'trend' : color.family;
}

interface StepOptionsProps {
  step: OptionField;
  kind: PhotoKind;
  draft: Draft;
  previewOptions: DesignOptions;
  onChange: (change: Partial<DesignOptions>) => void;
}

export function StepOptions({ step, kind, draft, previewOptions, onChange }: StepOptionsProps) {
  const { t } = useTranslation();
  const { contentWidth, isCompact, isWide, fontScale } = useLayoutMetrics();
  const [colorTab, setColorTab] = useState(() => getInitialColorTab(draft.colorId));
  const grid = GRIDS[step];
  const columnCount = getColumnCount(grid, contentWidth, fontScale);
  const tileWidth = getColumnWidth(contentWidth, columnCount, styles.grid.gap);
  const fingernailHeight =
    (isCompact ? grid.compactNailHeight : grid.nailHeight) * (isWide ? 1.4 : 1);
  const nailHeight = fingernailHeight * (kind === 'foot' ? TOENAIL_HEIGHT_RATIO : 1);
  // A swatch shows the polish itself, whatever style is chosen.
  const baseOptions: DesignOptions =
    step === 'color' ? { ...previewOptions, style: 'plain' } : previewOptions;

  return (
    <>
      {step === 'color' && (
        <HorizontalList role="tablist" gap={6}>
          {COLOR_TABS.map(tab => (
            <FilterChip
              key={tab}
              label={t(`colorFamilies.${tab}`)}
              icon={tab === 'trend' ? 'star' : undefined}
              isTrend={tab === 'trend'}
              isSelected={tab === colorTab}
              onPress={() => setColorTab(tab)}
            />
          ))}
        </HorizontalList>
      )}
      <View key={colorTab} role="radiogroup" aria-label={t(`fields.${step}`)} style={styles.grid}>
        {getStepChoices(step, { t, draft, kind, colorTab }).map(({ change, ...choice }, index) => (
          <FadeInView
            key={choice.label}
            index={Math.floor(index / columnCount)}
            style={{ width: tileWidth }}
          >
            <OptionTile {...choice} onPress={() => onChange(change)}>
              <NailPreview
                kind={kind}
                {...baseOptions}
                {...change}
                height={nailHeight}
                referenceLength={step === 'length' ? 'xlong' : undefined}
              />
            </OptionTile>
          </FadeInView>
        ))}
      </View>
      {step === 'length' && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`builder.lengthNote.${kind}`)}
        </AppText>
      )}
    </>
  );
}
