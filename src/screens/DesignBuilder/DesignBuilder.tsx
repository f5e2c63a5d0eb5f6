import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionChips } from '../../components/design/OptionChips/OptionChips';
import { StoreButton } from '../../components/design/StoreButton/StoreButton';
import { BottomBar } from '../../components/ui/BottomBar/BottomBar';
import { Button } from '../../components/ui/Button/Button';
import { InlineNotice } from '../../components/ui/InlineNotice/InlineNotice';
import { Screen, type ScreenScrollView } from '../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader/ScreenHeader';
import { useStartDesign } from '../../hooks/useStartDesign';
import { formatOption, OPTION_FIELDS, type OptionField } from '../../localization/formatOption';
import { createRestartAction } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/routes';
import { useAppServices, useDraft, usePhoto } from '../../store';
import type { DesignOptions, Draft, PhotoKind } from '../../types';
import { PreviewRow } from './PreviewRow/PreviewRow';
import { RetakeNotice } from './RetakeNotice/RetakeNotice';
import { StepOptions } from './StepOptions/StepOptions';
import { StepTabs } from './StepTabs/StepTabs';
import { useBuilderSteps } from './useBuilderSteps';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Substitutes defaults for unset options, for drawing only. */
function getPreviewOptions(draft: Draft, kind: PhotoKind): DesignOptions {
  return {
    colorId: draft.colorId ?? 'bare',
    shape: draft.shape ?? (kind === 'hand' ? 'almond' : 'squoval'),
    length: draft.length ?? 'medium',
    style: draft.style,
  };
}

export function DesignBuilderScreen({ navigation, route }: ScreenProps<'DesignBuilder'>) {
  const { t } = useTranslation();
  const { setOptions } = useAppServices().draft;
  const { isStarting, startDesign } = useStartDesign();
  const draft = useDraft();
  const photo = usePhoto(draft.photoId);
  const firstIncompleteStep = OPTION_FIELDS.find(field => formatOption(draft, field) === null);
  const { step, nextStep, goToStep } = useBuilderSteps(
    route.params?.isVariation ? 'color' : (firstIncompleteStep ?? 'style'),
  );
  const scrollRef = useRef<ScreenScrollView>(null);
  const nextPressTimeRef = useRef(0);
  const kind = photo?.kind ?? 'hand';
  const previewOptions = getPreviewOptions(draft, kind);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  function goToNextStep(targetStep: OptionField) {
    nextPressTimeRef.current = Date.now();
    goToStep(targetStep);
  }

  function chooseOption(change: Partial<DesignOptions>) {
    nextPressTimeRef.current = 0;
    setOptions(change);
  }

  /** Start replaces Next in the same position, so a double tap on Next must not spend a credit. */
  function handleStartPress() {
    if (Date.now() - nextPressTimeRef.current > DOUBLE_TAP_INTERVAL_MS) {
      startDesign();
    }
  }

  function changePhoto() {
    navigation.dispatch(createRestartAction('Capture', { kind }));
  }

  const toolbar = (
    <View>
      <PreviewRow photo={photo} kind={kind} options={previewOptions} onChangePhoto={changePhoto} />
      <StepTabs draft={draft} currentStep={step} onSelect={goToStep} />
    </View>
  );

  const footer = (
    <BottomBar isRaised>
      <OptionChips options={draft} />
      {nextStep ? (
        <Button
          label={t('builder.next')}
          trailingIcon="arrowRight"
          isDisabled={formatOption(draft, step) === null}
          onPress={() => goToNextStep(nextStep)}
        />
      ) : (
        <Button
          icon="sparkles"
          label={t('builder.start')}
          isDisabled={firstIncompleteStep !== undefined || !photo}
          isLoading={isStarting}
          onPress={handleStartPress}
        />
      )}
    </BottomBar>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('common.newDesign')}>
          <StoreButton />
        </ScreenHeader>
      }
      toolbar={toolbar}
      footer={footer}
      scrollRef={scrollRef}
    >
      {photo && <RetakeNotice photoId={photo.id} onRetake={changePhoto} />}
      {!photo && (
        <InlineNotice
          icon="imageOff"
          message={t('builder.noPhoto')}
          action={{ label: t('builder.choosePhoto'), onPress: changePhoto }}
        />
      )}
      {!nextStep && firstIncompleteStep && (
        <InlineNotice
          icon="alert"
          message={t('builder.incomplete')}
          action={{
            label: t(`builder.choose.${firstIncompleteStep}`),
            onPress: () => goToStep(firstIncompleteStep),
          }}
        />
      )}
      <StepOptions
        key={step}
        step={step}
        kind={kind}
        draft={draft}
        previewOptions={previewOptions}
        onChange={chooseOption}
      />
    </Screen>
  );
}
