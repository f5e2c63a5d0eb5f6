import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback, type DialogOptions } from '../../hooks/useFeedback';
import { useAppServices } from '../../store';
import {
  PACK_PRODUCT_ID,
  type ProductId,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../types';
import { PRODUCT_KEYS } from './productInfo';

type DialogAppearance = Pick<DialogOptions, 'icon' | 'tone'>;

const PURCHASE_DIALOGS: Record<
  Exclude<PurchaseOutcome, 'purchased' | 'cancelled' | 'ignored'>,
  DialogAppearance
> = {
  deferred: { icon: 'check', tone: 'success' },
  pending: { icon: 'clock' },
  unrecorded: { icon: 'clock' },
  already_owned: { icon: 'card' },
  rejected: { icon: 'alert', tone: 'error' },
  offline: { icon: 'offline', tone: 'error' },
  unreachable: { icon: 'offline', tone: 'error' },
  not_allowed: { icon: 'lock', tone: 'error' },
  failed: { icon: 'alert', tone: 'error' },
};

const RESTORE_DIALOGS: Record<Exclude<RestoreOutcome, 'ignored'>, DialogAppearance> = {
  restored: { icon: 'check', tone: 'success' },
  nothing: { icon: 'searchOff' },
  offline: { icon: 'offline', tone: 'error' },
  failed: { icon: 'alert', tone: 'error' },
};

/** With `isCreditRequired`, a completed purchase returns the user to the design they started. */
export function usePurchaseActions(isCreditRequired: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchases, settings } = useAppServices();
  const { showDialog, showToast } = useFeedback();

  function showPurchased(productId: ProductId) {
    const name = t(`store.products.${PRODUCT_KEYS[productId]}.name`);
    const title =
      productId === PACK_PRODUCT_ID ? t('store.packAdded') : t('store.planStarted', { name });
    if (isCreditRequired && navigation.isFocused()) {
      showToast(title);
      navigation.goBack();
    } else {
      showDialog({ icon: 'check', tone: 'success', title, message: t('store.purchasedMessage') });
    }
  }

  async function purchaseProduct(productId: ProductId) {
    settings.triggerHaptic('impact');
    const outcome = await purchases.purchaseProduct(productId);
    if (outcome === 'purchased') {
      showPurchased(productId);
    } else if (outcome === 'cancelled') {
      showToast(t('store.cancelled'), 'info');
    } else if (outcome !== 'ignored') {
      const supportAction = {
        label: t('settings.support'),
        onPress: () => navigation.navigate('ContactSupport'),
      };
      showDialog({
        ...PURCHASE_DIALOGS[outcome],
        ...t(`store.purchase.${outcome}`, { returnObjects: true }),
        actions: outcome === 'rejected' ? [supportAction] : [],
      });
    }
  }

  async function restorePurchases() {
    const outcome = await purchases.restorePurchases();
    if (outcome !== 'ignored') {
      showDialog({
        ...RESTORE_DIALOGS[outcome],
        ...t(`store.restoration.${outcome}`, { returnObjects: true }),
      });
    }
  }

  return { purchaseProduct, restorePurchases };
}
