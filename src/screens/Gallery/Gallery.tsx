import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { StoreButton } from '../../components/design/StoreButton/StoreButton';
import { Screen } from '../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader/ScreenHeader';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import type { ScreenProps } from '../../navigation/routes';
import { useDesigns, useDesignStore } from '../../store';
import type { GalleryFilter } from '../../types';
import { getColumnWidth } from '../../utils/getColumnWidth';
import { DesignCard } from './DesignCard/DesignCard';
import { styles } from './Gallery.style';
import { GalleryFilters, NO_FILTER } from './GalleryFilters/GalleryFilters';
import { GalleryFooter } from './GalleryFooter/GalleryFooter';
import { GalleryPlaceholder } from './GalleryPlaceholder/GalleryPlaceholder';

const INITIAL_ROW_COUNT = 4;
/** In screen heights. Bounds the number of thumbnails in memory. */
const RENDER_WINDOW_SIZE = 7;

export function GalleryScreen({ navigation }: ScreenProps<'Gallery'>) {
  const { t } = useTranslation();
  const { contentWidth, isWide, isLargeText } = useLayoutMetrics();
  const [filter, setFilter] = useState<GalleryFilter>(NO_FILTER);
  /** Null unless the user is picking designs to compare. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const designs = useDesigns(filter);
  const hasDesigns = useDesignStore(state => state.designs.length > 0);
  const columnCount = (isWide ? 3 : 2) - (isLargeText ? 1 : 0);
  const cardWidth = getColumnWidth(contentWidth, columnCount, styles.row.gap);

  usePreventRemove(selectedIds !== null, () => setSelectedIds(null));

  const toggleSelection = useCallback((designId: string) => {
    setSelectedIds(
      ids =>
        ids &&
        (ids.includes(designId) ? ids.filter(id => id !== designId) : [...ids.slice(-1), designId]),
    );
  }, []);

  function openComparison(firstDesignId: string, secondDesignId: string) {
    setSelectedIds(null);
    navigation.navigate('Compare', { firstDesignId, secondDesignId });
  }

  const footer = (
    <GalleryFooter
      designCount={designs.length}
      selectedIds={selectedIds}
      onStartSelection={() => setSelectedIds([])}
      onCancelSelection={() => setSelectedIds(null)}
      onCompare={openComparison}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('gallery.title')}>
          <StoreButton />
        </ScreenHeader>
      }
      toolbar={hasDesigns && <GalleryFilters filter={filter} onChange={setFilter} />}
      footer={(designs.length > 0 || selectedIds !== null) && footer}
      isScrollable={false}
    >
      <FlatList
        key={columnCount}
        data={designs}
        extraData={selectedIds}
        numColumns={columnCount}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        indicatorStyle="white"
        renderItem={({ item }) => (
          <DesignCard
            design={item}
            width={cardWidth}
            isSelected={selectedIds?.includes(item.id)}
            onToggleSelection={toggleSelection}
          />
        )}
        ListEmptyComponent={
          <GalleryPlaceholder
            filter={hasDesigns ? filter : NO_FILTER}
            cardWidth={cardWidth}
            onClearFilter={() => setFilter(NO_FILTER)}
          />
        }
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
