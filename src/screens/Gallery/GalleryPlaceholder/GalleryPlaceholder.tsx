import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadFailure } from '../../../components/design/LoadFailure/LoadFailure';
import { Button } from '../../../components/ui/Button/Button';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { Skeleton } from '../../../components/ui/Skeleton/Skeleton';
import { TextButton } from '../../../components/ui/TextButton/TextButton';
import { useAppServices, useDesignStore } from '../../../store';
import type { GalleryFilter } from '../../../types';
import { styles } from './GalleryPlaceholder.style';

const SKELETON_COUNT = 6;

interface GalleryPlaceholderProps {
  filter: GalleryFilter;
  cardWidth: number;
  onClearFilter: () => void;
}

/** What the grid shows without designs: loading, failed, empty, or no match for the filter. */
export function GalleryPlaceholder({ filter, cardWidth, onClearFilter }: GalleryPlaceholderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft } = useAppServices();
  const loadStatus = useDesignStore(state => state.loadStatus);

  function startNewDesign() {
    draft.resetOptions();
    navigation.navigate('Capture', { kind: filter.kind ?? 'hand' });
  }

  if (loadStatus === 'failed') {
    return <LoadFailure />;
  }
  if (loadStatus !== 'complete') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeletons}>
        {Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <Skeleton key={index} style={[styles.skeleton, { width: cardWidth }]} />
        ))}
      </View>
    );
  }
  if (filter.isFavoriteOnly) {
    return (
      <EmptyState
        title={t('gallery.noMatches.favorites')}
        message={t('gallery.noFavoritesMessage')}
      >
        <Button label={t('gallery.showAll')} onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title={filter.kind ? t(`gallery.noMatches.${filter.kind}`) : t('gallery.emptyTitle')}
      message={t(filter.kind ? 'gallery.noMatchesMessage' : 'gallery.emptyMessage')}
    >
      <Button icon="sparkles" label={t('common.newDesign')} onPress={startNewDesign} />
      {filter.kind && <TextButton label={t('gallery.showAll')} onPress={onClearFilter} />}
    </EmptyState>
  );
}
