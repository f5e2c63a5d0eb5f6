import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';

import { ConnectionNotice } from '../../components/design/ConnectionNotice/ConnectionNotice';
import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { Screen } from '../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader/ScreenHeader';
import { Section } from '../../components/ui/Section/Section';
import { useFeedback } from '../../hooks/useFeedback';
import { useErrorDialog } from '../../hooks/useErrorDialog';
import type { ScreenProps } from '../../navigation/routes';
import { usePlatformServices } from '../../platform';
import { useAppServices, useSettingsStore } from '../../store';
import { colors } from '../../theme';
import { PlanCard } from './PlanCard/PlanCard';
import { styles } from './Settings.style';
import { SettingsRow } from './SettingsRow/SettingsRow';

const SWITCH_TRACK_COLORS = { false: colors.borderStrong, true: colors.accent };

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { config } = usePlatformServices();
  const { designs, settings } = useAppServices();
  const { showDialog, showToast } = useFeedback();
  const showError = useErrorDialog();
  const isHapticsEnabled = useSettingsStore(state => state.isHapticsEnabled);

  async function deleteAllDesigns() {
    if ((await designs.deleteAllDesigns()) === 'deleted') {
      showToast(t('settings.deletedAll'));
    } else {
      showError('failed');
    }
  }

  function confirmDeleteAll() {
    const { title, message, action } = t('settings.deleteAllDialog', { returnObjects: true });
    showDialog({
      icon: 'trash',
      title,
      message,
      actions: [{ label: action, isDestructive: true, onPress: deleteAllDesigns }],
    });
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ConnectionNotice />
      <Section title={t('settings.planSection')} index={0}>
        <PlanCard />
      </Section>
      <Section title={t('settings.appSection')} index={1}>
        <Card>
          <SettingsRow icon="vibration" isFirst label={t('settings.haptics')}>
            <Switch
              aria-label={t('settings.haptics')}
              value={isHapticsEnabled}
              onValueChange={isEnabled => {
                settings.setHapticsEnabled(isEnabled);
              }}
              trackColor={SWITCH_TRACK_COLORS}
              thumbColor={colors.white}
              ios_backgroundColor={colors.border}
            />
          </SettingsRow>
          <SettingsRow
            icon="mail"
            label={t('settings.support')}
            onPress={() => navigation.navigate('ContactSupport')}
          />
          <SettingsRow
            icon="document"
            label={t('settings.terms')}
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
        </Card>
      </Section>
      <Section title={t('settings.privacySection')} index={2}>
        <Card>
          <AppText variant="caption" color="textSecondary" style={styles.privacyNote}>
            {t('settings.privacyNote')}
          </AppText>
          <SettingsRow
            icon="lock"
            label={t('settings.privacy')}
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <SettingsRow
            icon="trash"
            label={t('settings.deleteAll')}
            isDestructive
            onPress={confirmDeleteAll}
          />
        </Card>
      </Section>
      <View style={styles.about}>
        <AppText variant="label" isCentered>
          {t('common.tagline')}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('settings.version', { version: config.appVersion })}
        </AppText>
      </View>
    </Screen>
  );
}
