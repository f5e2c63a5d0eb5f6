import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { useBalanceText } from '../../../hooks/useBalanceText';
import { useManageSubscription } from '../../../hooks/useManageSubscription';
import { useBalance, useEntitlementStore } from '../../../store';
import { SettingsRow } from '../SettingsRow/SettingsRow';
import { styles } from './PlanCard.style';

function PlanSummary() {
  const { t } = useTranslation();
  const entitlement = useEntitlementStore(state => state.entitlement);
  const { planRemaining } = useBalance();
  const { primary } = useBalanceText();

  if (entitlement === null || entitlement.plan === 'none') {
    return (
      <View style={styles.summary}>
        <AppText variant="heading">{t('settings.noPlan')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('settings.noPlanHint')}
        </AppText>
      </View>
    );
  }

  const { plan, planLimit, periodEnd, quotaResetsAt, willRenew, isInGracePeriod } = entitlement;
  return (
    <View style={styles.summary}>
      <AppText variant="heading">
        {t('settings.planName', { name: t(`store.products.${plan}.name`) })}
      </AppText>
      {isInGracePeriod && (
        <AppText variant="label" color="danger">
          {t('settings.paymentFailed')}
        </AppText>
      )}
      {!isInGracePeriod && periodEnd !== null && (
        <AppText variant="caption" color="textSecondary">
          {t(willRenew ? 'settings.renews' : 'settings.ends', { date: new Date(periodEnd) })}
        </AppText>
      )}
      <View style={styles.track}>
        <View style={[styles.remaining, { width: `${(100 * planRemaining) / planLimit}%` }]} />
      </View>
      <View style={styles.quota}>
        <AppText variant="label" color="gold">
          {primary}
        </AppText>
        {quotaResetsAt !== null && quotaResetsAt !== periodEnd && (
          <AppText variant="caption" color="textSecondary">
            {t('settings.resets', { date: new Date(quotaResetsAt) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function PlanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const manageSubscription = useManageSubscription();
  const { packCredits } = useBalance();
  return (
    <Card>
      <PlanSummary />
      <SettingsRow icon="star" label={t('settings.packCredits')}>
        <AppText variant="button" color="gold">
          {packCredits}
        </AppText>
      </SettingsRow>
      <SettingsRow
        icon="sparkles"
        label={t('settings.store')}
        onPress={() => navigation.navigate('Store')}
      />
      <SettingsRow icon="card" label={t('settings.manage')} onPress={manageSubscription} />
    </Card>
  );
}
