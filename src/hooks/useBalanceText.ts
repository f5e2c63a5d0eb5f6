import { useTranslation } from 'react-i18next';

import { useBalance, useEntitlementStore } from '../store';

/** The balance in words: `primary` is spent first, and `secondary` follows it. */
export function useBalanceText(): { primary: string; secondary: string | null } {
  const { t } = useTranslation();
  const entitlement = useEntitlementStore(state => state.entitlement);
  const { planRemaining, packCredits } = useBalance();
  const packText = packCredits > 0 ? t('balance.packCredits', { count: packCredits }) : null;

  if (entitlement === null || entitlement.plan === 'none') {
    return { primary: packText ?? t('balance.designsLeft', { count: 0 }), secondary: null };
  }
  const planKey = entitlement.plan === 'weekly' ? 'balance.leftThisWeek' : 'balance.leftThisMonth';
  return {
    primary: t(planKey, { remaining: planRemaining, limit: entitlement.planLimit }),
    secondary: packText,
  };
}
