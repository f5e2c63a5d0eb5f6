import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText/AppText';
import { BalanceBadge } from '../../components/ui/BalanceBadge/BalanceBadge';
import { BottomBar } from '../../components/ui/BottomBar/BottomBar';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { InlineNotice } from '../../components/ui/InlineNotice/InlineNotice';
import { Screen } from '../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader/ScreenHeader';
import { TextButton } from '../../components/ui/TextButton/TextButton';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import type { ScreenProps } from '../../navigation/routes';
import { useAppServices, useEntitlementStore, useIsOnline, usePurchaseStore } from '../../store';
import { PACK_PRODUCT_ID, type Plan, type Product, type ProductId } from '../../types';
import { PRODUCT_KEYS } from './productInfo';
import { ProductList } from './ProductList/ProductList';
import { styles } from './Store.style';
import { StoreBanner } from './StoreBanner/StoreBanner';
import { usePurchaseActions } from './usePurchaseActions';

interface PurchaseButtonProps {
  product: Product;
  currentPlan: Plan;
  onPurchase: (productId: ProductId) => void;
}

function PurchaseButton({ product, currentPlan, onPurchase }: PurchaseButtonProps) {
  const { t } = useTranslation();
  const manageSubscription = useManageSubscription();
  const isPurchasing = usePurchaseStore(state => state.purchasingProductId !== null);
  const productKey = PRODUCT_KEYS[product.id];

  if (productKey === currentPlan) {
    return <Button variant="secondary" label={t('settings.manage')} onPress={manageSubscription} />;
  }
  const planLabel = t(currentPlan === 'none' ? 'store.subscribe' : 'store.switchPlan', {
    name: t(`store.products.${productKey}.name`),
  });
  return (
    <Button
      label={productKey === 'pack' ? t('store.buyPack') : planLabel}
      isLoading={isPurchasing}
      onPress={() => onPurchase(product.id)}
    />
  );
}

export function StoreScreen({ navigation, route }: ScreenProps<'Store'>) {
  const isCreditRequired = route.params?.isCreditRequired ?? false;
  const { t } = useTranslation();
  const { loadProducts } = useAppServices().purchases;
  const { isCompact } = useLayoutMetrics();
  const isOnline = useIsOnline();
  const { products, productsStatus, isRestoring, hasUnrecordedPurchase } = usePurchaseStore(
    state => state,
  );
  const currentPlan = useEntitlementStore(state => state.entitlement?.plan ?? 'none');
  const { purchaseProduct, restorePurchases } = usePurchaseActions(isCreditRequired);
  const [selectedId, setSelectedId] = useState<ProductId>(
    currentPlan === 'none' ? 'lunula.monthly' : PACK_PRODUCT_ID,
  );
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  const isUnavailable = !selectedProduct && productsStatus !== 'loading';

  // Loads again when the connection returns.
  useEffect(() => {
    loadProducts();
  }, [loadProducts, isOnline]);

  const links = (
    <View style={styles.links}>
      <TextButton label={t('store.restore')} isLoading={isRestoring} onPress={restorePurchases} />
      <TextButton
        label={t('store.terms')}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <TextButton
        label={t('store.privacy')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </View>
  );

  const footer = (
    <BottomBar isRaised={selectedProduct !== undefined}>
      <View style={styles.footer}>
        {selectedProduct && (
          <>
            <PurchaseButton
              product={selectedProduct}
              currentPlan={currentPlan}
              onPurchase={purchaseProduct}
            />
            <AppText variant="tag" color="textSecondary" isCentered style={styles.terms}>
              {t(`store.products.${PRODUCT_KEYS[selectedProduct.id]}.terms`, {
                price: selectedProduct.displayPrice,
              })}
            </AppText>
          </>
        )}
        {!isCompact && links}
      </View>
    </BottomBar>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('store.title')}>
          <BalanceBadge />
        </ScreenHeader>
      }
      footer={footer}
    >
      {hasUnrecordedPurchase && <InlineNotice icon="clock" message={t('store.unrecordedNotice')} />}
      {isUnavailable ? (
        <EmptyState icon="offline" {...t('store.unavailable', { returnObjects: true })}>
          <Button icon="refresh" label={t('common.retry')} onPress={() => loadProducts()} />
        </EmptyState>
      ) : (
        <>
          <StoreBanner title={t(isCreditRequired ? 'store.needCredits' : 'store.banner')} />
          <ProductList
            currentPlan={currentPlan}
            selectedId={selectedProduct?.id}
            onSelect={setSelectedId}
          />
        </>
      )}
      {isCompact && links}
    </Screen>
  );
}
