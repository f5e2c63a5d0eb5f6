import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StoreButton } from '../../components/design/StoreButton/StoreButton';
import { Button } from '../../components/ui/Button/Button';
import { ContentColumn } from '../../components/ui/ContentColumn/ContentColumn';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';

import { IconButton } from '../../components/ui/IconButton/IconButton';
import { Screen } from '../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader/ScreenHeader';
import { TextButton } from '../../components/ui/TextButton/TextButton';
import { useDesignActions } from '../../hooks/useDesignActions';
import { useIsFileMissing } from '../../hooks/useIsFileMissing';
import { useRequiredDesign } from '../../hooks/useRequiredDesign';
import { useStartDesign } from '../../hooks/useStartDesign';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoto } from '../../store';
import { spacing } from '../../theme';
import type { Design } from '../../types';
import { styles } from './Result.style';
import { ResultActions } from './ResultActions/ResultActions';
import { ResultViewer } from './ResultViewer/ResultViewer';

function MissingResult({ design }: { design: Design }) {
  const { t } = useTranslation();
  const { isStarting, restoreDesign } = useStartDesign();
  const { confirmDelete } = useDesignActions(design);
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="imageOff"
        title={t('result.missing.title')}
        message={t('result.missing.message')}
      >
        <Button
          icon="refresh"
          label={t('result.missing.action')}
          isLoading={isStarting}
          onPress={() => restoreDesign(design.id)}
        />
        <TextButton label={t('common.delete')} onPress={confirmDelete} />
      </EmptyState>
    </Screen>
  );
}

function ResultContent({ design }: { design: Design }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { toggleFavorite } = useDesignActions(design);
  const photo = usePhoto(design.photoId);
  const isResultMissing = useIsFileMissing(design.result?.fileName);

  if (!photo || !design.result || isResultMissing) {
    return <MissingResult design={design} />;
  }
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ContentColumn style={[styles.header, { top: insets.top + spacing.md }]}>
        <ScreenHeader isOverPhoto>
          <StoreButton />
          <IconButton
            icon="heart"
            variant="overlay"
            label={t('common.favorite')}
            isOn={design.isFavorite}
            onPress={toggleFavorite}
          />
        </ScreenHeader>
      </ContentColumn>
      <ResultViewer photo={photo} result={design.result} />

      <ScrollView bounces={false} style={styles.actions}>
        <ResultActions design={design} />
      </ScrollView>
    </View>
  );
}

export function ResultScreen({ route }: ScreenProps<'Result'>) {
  const design = useRequiredDesign(route.params.designId);
  return design ? <ResultContent design={design} /> : null;
}
