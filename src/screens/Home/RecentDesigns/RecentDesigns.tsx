import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyIllustration } from '../../../assets/illustrations/EmptyIllustration';
import { DesignThumbnail } from '../../../components/design/DesignThumbnail/DesignThumbnail';
import { LoadFailure } from '../../../components/design/LoadFailure/LoadFailure';
import { AnimatedPressable } from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { Section } from '../../../components/ui/Section/Section';
import { Skeleton } from '../../../components/ui/Skeleton/Skeleton';
import { TextButton } from '../../../components/ui/TextButton/TextButton';
import { Tile } from '../../../components/ui/Tile/Tile';
import { useDesignActions } from '../../../hooks/useDesignActions';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { formatDesignLabel } from '../../../localization/formatDesignLabel';
import { useDesigns, useDesignStore } from '../../../store';
import type { Design } from '../../../types';
import { getColumnWidth } from '../../../utils/getColumnWidth';
import { styles } from './RecentDesigns.style';

const RECENT_DESIGN_COUNT = 4;

function RecentDesign({ design, size }: { design: Design; size: number }) {
  const { openDesign } = useDesignActions(design);
  return (
    <AnimatedPressable
      aria-label={formatDesignLabel(design)}
      onPress={openDesign}
      style={styles.thumbnail}
    >
      <DesignThumbnail design={design} size={size} />
    </AnimatedPressable>
  );
}

function EmptyCard() {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  return (
    <Card style={[styles.emptyCard, isLargeText && styles.stacked]}>
      <Tile style={styles.illustration}>
        <EmptyIllustration />
      </Tile>
      <View style={styles.emptyText}>
        <AppText role="heading" variant="heading">
          {t('home.emptyTitle')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('home.emptyMessage')}
        </AppText>
      </View>
    </Card>
  );
}

function RecentDesignRow() {
  const { contentWidth } = useLayoutMetrics();
  const loadStatus = useDesignStore(state => state.loadStatus);
  const designs = useDesigns();
  const size = getColumnWidth(contentWidth, RECENT_DESIGN_COUNT, styles.row.gap);

  if (loadStatus === 'failed') {
    return <LoadFailure />;
  }
  if (loadStatus === 'loading') {
    return (
      <View aria-busy style={styles.row}>
        {Array.from({ length: RECENT_DESIGN_COUNT }, (_, index) => (
          <Skeleton key={index} style={{ width: size, height: size }} />
        ))}
      </View>
    );
  }
  if (designs.length === 0) {
    return <EmptyCard />;
  }
  return (
    <View style={styles.row}>
      {designs.slice(0, RECENT_DESIGN_COUNT).map(design => (
        <RecentDesign key={design.id} design={design} size={size} />
      ))}
    </View>
  );
}

export function RecentDesigns() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const galleryLink = (
    <TextButton
      label={t('home.seeAll')}
      hasChevron
      onPress={() => navigation.navigate('Gallery')}
    />
  );
  return (
    <Section title={t('home.recent')} index={1} action={galleryLink}>
      <RecentDesignRow />
    </Section>
  );
}
