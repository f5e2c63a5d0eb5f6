import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '../../components/ui/AppText/AppText';
import { BottomBar } from '../../components/ui/BottomBar/BottomBar';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { Screen } from '../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader/ScreenHeader';
import { TextField } from '../../components/ui/TextField/TextField';
import { useFeedback } from '../../hooks/useFeedback';
import { useScrollToLastField } from '../../hooks/useScrollToLastField';
import type { ScreenProps } from '../../navigation/routes';
import { useAppServices } from '../../store';

const MAX_MESSAGE_LENGTH = 4000;

const supportFormSchema = z.object({
  email: z.string().trim().pipe(z.email()),
  message: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
});

type SupportForm = z.infer<typeof supportFormSchema>;

export function ContactSupportScreen({ navigation }: ScreenProps<'ContactSupport'>) {
  const { t } = useTranslation();
  const { support, settings } = useAppServices();
  const { showDialog } = useFeedback();
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const { scrollRef, onViewportLayout, onFocusChange } = useScrollToLastField();
  const { control, handleSubmit, setFocus, formState } = useForm<SupportForm>({
    resolver: zodResolver(supportFormSchema),
    defaultValues: { email: '', message: '' },
  });
  const header = <ScreenHeader title={t('support.title')} />;

  usePreventRemove(formState.isDirty && sentEmail === null, ({ data }) => {
    const { title, message, action, dismiss } = t('support.discard', { returnObjects: true });
    showDialog({
      icon: 'mail',
      title,
      message,
      actions: [
        { label: action, isDestructive: true, onPress: () => navigation.dispatch(data.action) },
      ],
      dismissLabel: dismiss,
    });
  });

  async function sendRequest(form: SupportForm) {
    const outcome = await support.sendRequest(form);
    if (outcome === 'sent') {
      settings.triggerHaptic('success');
      setSentEmail(form.email);
    } else {
      showDialog({
        icon: outcome === 'offline' ? 'offline' : 'alert',
        tone: 'error',
        ...t(`support.errors.${outcome}`, { returnObjects: true }),
      });
    }
  }

  if (sentEmail !== null) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="check"
          title={t('support.sent.title')}
          message={t('support.sent.message', { email: sentEmail })}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <BottomBar>
      <Button
        icon="send"
        label={t('support.send')}
        isLoading={formState.isSubmitting}
        onPress={() => handleSubmit(sendRequest)()}
      />
    </BottomBar>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      scrollRef={scrollRef}
      onViewportLayout={onViewportLayout}
    >
      <AppText color="textSecondary">{t('support.introduction')}</AppText>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('support.email')}
            placeholder={t('support.emailPlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error && t('support.invalidEmail')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('message')}
          />
        )}
      />
      <Controller
        control={control}
        name="message"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('support.message')}
            placeholder={t('support.messagePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            onFocusChange={onFocusChange}
            error={fieldState.error && t('support.missingMessage')}
            maxLength={MAX_MESSAGE_LENGTH}
            multiline
          />
        )}
      />
    </Screen>
  );
}
