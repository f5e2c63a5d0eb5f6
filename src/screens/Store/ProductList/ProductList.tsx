import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '../../../components/ui/Section/Section';
import { Skeleton } from '../../../components/ui/Skeleton/Skeleton';
import type { TagProps } from '../../../components/ui/Tag/Tag';
import { usePurchaseStore } from '../../../store';
import { PACK_PRODUCT_ID, PRODUCT_IDS, type Plan, type ProductId } from '../../../types';
import { ProductCard } from '../ProductCard/ProductCard';
import { getYearlySavingPercent, PRODUCT_KEYS } from '../productInfo';
import { styles } from './ProductList.style';

const SECTIONS = [
  { titleKey: 'store.plans', productIds: PRODUCT_IDS.filter(id => id !== PACK_PRODUCT_ID) },
  { titleKey: 'store.noSubscription', productIds: [PACK_PRODUCT_ID] },
] as const;

interface ProductListProps {
  currentPlan: Plan;
  selectedId: ProductId | undefined;
  onSelect: (productId: ProductId) => void;
}

export function ProductList({ currentPlan, selectedId, onSelect }: ProductListProps) {
  const { t } = useTranslation();
  const products = usePurchaseStore(state => state.products);
  const pendingProductIds = usePurchaseStore(state => state.pendingProductIds);
  const isLoading = products.length === 0;
  const savingPercent = getYearlySavingPercent(products);

  function getTag(productId: ProductId): TagProps | undefined {
    if (PRODUCT_KEYS[productId] === currentPlan) {
      return { label: t('store.currentPlan'), tone: 'success' };
    }
    if (pendingProductIds.includes(productId)) {
      return { label: t('store.pendingTag'), tone: 'light', icon: 'clock' };
    }
    if (productId === 'lunula.yearly' && savingPercent > 0) {
      return { label: t('store.saving', { percent: savingPercent }), tone: 'light' };
    }
    return undefined;
  }

  function renderProduct(productId: ProductId) {
    if (isLoading) {
      return <Skeleton key={productId} style={styles.skeleton} />;
    }
    const product = products.find(({ id }) => id === productId);
    return (
      product && (
        <ProductCard
          key={productId}
          product={product}
          tag={getTag(productId)}
          isSelected={productId === selectedId}
          onPress={() => onSelect(productId)}
        />
      )
    );
  }

  return (
    <View role="radiogroup" aria-busy={isLoading} style={styles.sections}>
      {SECTIONS.map(({ titleKey, productIds }, index) => (
        <Section key={titleKey} title={t(titleKey)} index={index + 1}>
          <View style={styles.products}>{productIds.map(renderProduct)}</View>
        </Section>
      ))}
    </View>
  );
}
