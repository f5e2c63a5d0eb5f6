import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionNotice } from '../../components/design/ConnectionNotice/ConnectionNotice';
import { StoreButton } from '../../components/design/StoreButton/StoreButton';
import { FadeInView } from '../../components/ui/FadeInView/FadeInView';
import { HorizontalList } from '../../components/ui/HorizontalList/HorizontalList';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { Screen } from '../../components/ui/Screen/Screen';
import { Section } from '../../components/ui/Section/Section';
import { Wordmark } from '../../components/ui/Wordmark/Wordmark';
import { DESIGN_PRESETS, type DesignPreset } from '../../data/presets';
import type { ScreenProps } from '../../navigation/routes';
import { useAppServices } from '../../store';
import { DraftCard } from './DraftCard/DraftCard';
import { HeroCard } from './HeroCard/HeroCard';
import { styles } from './Home.style';
import { PresetCard } from './PresetCard/PresetCard';
import { RecentDesigns } from './RecentDesigns/RecentDesigns';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { draft } = useAppServices();

  function startNewDesign() {
    draft.resetOptions();
    navigation.navigate('Capture');
  }

  function startFromPreset(preset: DesignPreset) {
    draft.setOptions(preset.options);
    navigation.navigate('Capture');
  }

  const header = (
    <View style={styles.header}>
      <Wordmark />
      <View style={styles.headerActions}>
        <StoreButton />
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );

  return (
    <Screen header={header}>
      <ConnectionNotice />
      <FadeInView>
        <HeroCard onNewDesign={startNewDesign} />
      </FadeInView>
      <DraftCard />
      <RecentDesigns />
      <Section title={t('home.presets')} index={2}>
        <HorizontalList gap={10}>
          {DESIGN_PRESETS.map(preset => (
            <PresetCard key={preset.id} preset={preset} onPress={() => startFromPreset(preset)} />
          ))}
        </HorizontalList>
      </Section>
    </Screen>
  );
}
