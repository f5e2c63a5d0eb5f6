import { useEffect, useEffectEvent, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { BottomBar } from '../../components/ui/BottomBar/BottomBar';
import { Button } from '../../components/ui/Button/Button';
import { FadeInView } from '../../components/ui/FadeInView/FadeInView';
import { Screen } from '../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader/ScreenHeader';
import { TextField } from '../../components/ui/TextField/TextField';
import { MAX_BRIEF_LENGTH } from '../../constants/limits';
import { useFeedback } from '../../hooks/useFeedback';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useErrorDialog } from '../../hooks/useErrorDialog';
import { useRequiredDesign } from '../../hooks/useRequiredDesign';
import { useScrollToLastField } from '../../hooks/useScrollToLastField';
import { formatBrief } from '../../localization/formatBrief';
import type { ScreenProps } from '../../navigation/routes';
import { useAppServices } from '../../store';
import type { Design } from '../../types';
import { TechnicianCard } from './TechnicianCard/TechnicianCard';

function BriefForm({ design }: { design: Design }) {
  const { t } = useTranslation();
  const { designs, sharing } = useAppServices();
  const { showToast } = useFeedback();
  const showError = useErrorDialog();
  const { isCompact, isLargeText } = useLayoutMetrics();
  // Where the card alone fills the screen, a field below it would go unnoticed. The order is
  // fixed at mount, because the keyboard can shrink the window while the user types.
  const [isFieldFirst] = useState(isCompact || isLargeText);
  const storedBrief = design.briefText ?? formatBrief(design);
  const [brief, setBrief] = useState(storedBrief);
  const [isSharing, setIsSharing] = useState(false);
  const cardRef = useRef<ComponentRef<typeof View>>(null);
  const { scrollRef, onViewportLayout, onFocusChange } = useScrollToLastField();

  async function saveBrief() {
    if (brief !== storedBrief && (await designs.setBrief(design.id, brief)) === 'failed') {
      showToast(t('common.saveFailed'), 'error');
    }
  }

  const saveBriefOnLeave = useEffectEvent(saveBrief);
  useEffect(
    () => () => {
      saveBriefOnLeave();
    },
    [],
  );

  function handleFocusChange(isFocused: boolean) {
    onFocusChange(isFocused && !isFieldFirst);
    if (!isFocused) {
      saveBrief();
    }
  }

  async function shareDesign() {
    setIsSharing(true);
    await saveBrief();
    const outcome = await sharing.shareDesign(design.id, brief, cardRef);
    setIsSharing(false);
    if (outcome !== 'shared' && outcome !== 'cancelled') {
      showError(outcome);
    }
  }

  const field = (
    <TextField
      label={t('brief.field')}
      placeholder={t('brief.placeholder')}
      value={brief}
      onChangeText={setBrief}
      onFocusChange={handleFocusChange}
      maxLength={MAX_BRIEF_LENGTH}
      multiline
    />
  );

  const footer = (
    <BottomBar>
      <Button icon="share" label={t('brief.share')} isLoading={isSharing} onPress={shareDesign} />
    </BottomBar>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('brief.title')} />}
      footer={footer}
      scrollRef={scrollRef}
      onViewportLayout={onViewportLayout}
    >
      {isFieldFirst && field}
      <FadeInView>
        <TechnicianCard ref={cardRef} design={design} brief={brief} />
      </FadeInView>
      {!isFieldFirst && field}
    </Screen>
  );
}

export function SendBriefScreen({ route }: ScreenProps<'SendBrief'>) {
  const design = useRequiredDesign(route.params.designId);
  return design ? <BriefForm design={design} /> : null;
}
