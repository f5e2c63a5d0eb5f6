import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText/AppText';
import { BottomBar } from '../../../components/ui/BottomBar/BottomBar';
import { Button } from '../../../components/ui/Button/Button';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { useDesignStore } from '../../../store';
import { styles } from './GalleryFooter.style';

interface GalleryFooterProps {
  designCount: number;
  selectedIds: readonly string[] | null;
  onStartSelection: () => void;
  onCancelSelection: () => void;
  onCompare: (firstDesignId: string, secondDesignId: string) => void;
}

export function GalleryFooter({
  designCount,
  selectedIds,
  onStartSelection,
  onCancelSelection,
  onCompare,
}: GalleryFooterProps) {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayoutMetrics();
  const canCompare = useDesignStore(
    state => state.designs.filter(design => design.status === 'done').length >= 2,
  );
  const [firstId, secondId] = selectedIds ?? [];
  const compareSelection = firstId && secondId ? () => onCompare(firstId, secondId) : null;
  const isSelecting = selectedIds !== null;

  return (
    <BottomBar isRaised>
      <View style={styles.row}>
        {isSelecting && (
          <IconButton icon="close" label={t('common.cancel')} onPress={onCancelSelection} />
        )}
        <View role="status" style={[styles.text, isLargeText && styles.fullWidthText]}>
          <AppText variant="bodyStrong">
            {isSelecting ? t('gallery.pickTwo') : t('gallery.count', { count: designCount })}
          </AppText>
          {!isLargeText && (
            <AppText variant="caption" color="textSecondary">
              {isSelecting
                ? t('gallery.selectedCount', { selectedCount: selectedIds.length })
                : t('gallery.deleteHint')}
            </AppText>
          )}
        </View>
        <Button
          icon={isNarrow ? undefined : 'compare'}
          label={t('gallery.compare')}
          isDisabled={isSelecting ? compareSelection === null : !canCompare}
          onPress={compareSelection ?? onStartSelection}
          style={[!isNarrow && styles.wideButton, isLargeText && styles.fullWidthButton]}
        />
      </View>
    </BottomBar>
  );
}
