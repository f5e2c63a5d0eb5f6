import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import heroAfter from '../../../assets/hero/hero_after.jpg';
import heroBefore from '../../../assets/hero/hero_before.jpg';
import { Icon } from '../../../assets/icons/Icon';
import { BeforeAfterSlider } from '../../../components/design/BeforeAfterSlider/BeforeAfterSlider';
import { AnimatedPressable } from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { useBalanceText } from '../../../hooks/useBalanceText';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { useBalance } from '../../../store';
import { styles } from './HeroCard.style';

const IMAGE_ASPECT_RATIO = 1.52;

export function HeroCard({ onNewDesign }: { onNewDesign: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contentWidth } = useLayoutMetrics();
  const { total } = useBalance();
  const { primary, secondary } = useBalanceText();

  return (
    <View style={styles.card}>
      <View style={styles.image}>
        <BeforeAfterSlider
          before={{ source: heroBefore, label: t('common.before') }}
          after={{ source: heroAfter, label: t('common.after') }}
          label={t('home.example')}
          viewport={{ width: contentWidth, height: Math.round(contentWidth / IMAGE_ASPECT_RATIO) }}
        />
      </View>
      <View style={styles.body}>
        <Button icon="sparkles" label={t('common.newDesign')} onPress={onNewDesign} />
        <AnimatedPressable
          accessibilityHint={t('balance.hint')}
          onPress={() => navigation.navigate('Store')}
          style={styles.balance}
        >
          <View style={styles.balanceText}>
            <AppText variant="bodyStrong" color="gold" style={styles.balanceFont}>
              {primary}
            </AppText>
            {secondary !== null && (
              <AppText color="textSecondary" style={styles.balanceFont}>
                + {secondary}
              </AppText>
            )}
            {total === 0 && (
              <AppText variant="bodyStrong" style={[styles.balanceFont, styles.link]}>
                {t('home.seePlans')}
              </AppText>
            )}
          </View>
          <Icon name="chevronRight" size={16} color="plum" />
        </AnimatedPressable>
      </View>
    </View>
  );
}
