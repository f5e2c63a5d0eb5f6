import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../../components/ui/FilterChip/FilterChip';
import { HorizontalList } from '../../../components/ui/HorizontalList/HorizontalList';
import type { GalleryFilter } from '../../../types';

export const NO_FILTER: GalleryFilter = { kind: null, isFavoriteOnly: false };

const KIND_FILTERS = [null, 'hand', 'foot'] as const;

interface GalleryFiltersProps {
  filter: GalleryFilter;
  onChange: (filter: GalleryFilter) => void;
}

export function GalleryFilters({ filter, onChange }: GalleryFiltersProps) {
  const { t } = useTranslation();
  return (
    <HorizontalList gap={6}>
      {KIND_FILTERS.map(kind => (
        <FilterChip
          key={kind ?? 'all'}
          label={kind ? t(`kinds.${kind}`) : t('gallery.all')}
          isSelected={kind === filter.kind}
          onPress={() => onChange({ ...filter, kind })}
        />
      ))}
      <FilterChip
        role="switch"
        icon="heart"
        label={t('gallery.favorites')}
        isSelected={filter.isFavoriteOnly}
        onPress={() => onChange({ ...filter, isFavoriteOnly: !filter.isFavoriteOnly })}
      />
    </HorizontalList>
  );
}
