import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../assets/icons/Icon';
import { AnimatedPressable } from '../../../components/ui/AnimatedPressable/AnimatedPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { formatOption, OPTION_FIELDS, type OptionField } from '../../../localization/formatOption';
import type { Draft } from '../../../types';
import { styles } from './StepTabs.style';

interface StepTabsProps {
  draft: Draft;
  currentStep: OptionField;
  onSelect: (step: OptionField) => void;
}

export function StepTabs({ draft, currentStep, onSelect }: StepTabsProps) {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  useAnnouncement(t(`builder.choose.${currentStep}`));

  return (
    <View role="tablist" style={styles.tabs}>
      {OPTION_FIELDS.map((step, index) => {
        const isCurrent = step === currentStep;
        const isChosen =
          step === 'style' ? draft.style !== 'plain' : formatOption(draft, step) !== null;
        const color = isCurrent ? 'text' : 'textSecondary';
        return (
          <AnimatedPressable
            key={step}
            role="tab"
            aria-label={t(`fields.${step}`)}
            aria-selected={isCurrent}
            accessibilityHint={t('builder.stepHint', {
              position: index + 1,
              total: OPTION_FIELDS.length,
            })}
            onPress={() => onSelect(step)}
            style={[styles.tab, isLargeText && styles.halfWidthTab]}
          >
            <View
              style={[styles.bar, isChosen && styles.chosenBar, isCurrent && styles.currentBar]}
            />
            <View style={styles.labelRow}>
              {isChosen && !isCurrent ? (
                <Icon name="check" size={13} color="highlight" strokeWidth={3} />
              ) : (
                <AppText variant="label" color={color}>
                  {index + 1}
                </AppText>
              )}
              <AppText variant="label" color={color} style={isCurrent && styles.currentLabel}>
                {t(`fields.${step}`)}
              </AppText>
            </View>
          </AnimatedPressable>
        );
      })}
    </View>
  );
}
