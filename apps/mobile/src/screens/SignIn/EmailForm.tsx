import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@race-story/core/api';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Field, Notice } from '../../components/common';
import { useSendCode } from '../../hooks/queries/account';
import { failureMessage } from '../../services/api/failure';
import { openPrivacyPage } from '../../services/links';
import { useSession } from '../../store/session';
import { styles } from './styles';
import { WelcomePicture } from './WelcomePicture';

export function EmailForm({ initialEmail, onSent }: { initialEmail: string; onSent: (email: string) => void }) {
  const { t } = useTranslation('signIn');
  const endedBy = useSession((session) => session.endedBy);
  const sendCode = useSendCode();
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });

  const submit = form.handleSubmit(({ email }) =>
    sendCode.mutate(email, {
      onSuccess: () => onSent(email),
      onError: (error) => form.setError('email', { message: failureMessage(error) }),
    }),
  );

  return (
    <View style={styles.step}>
      {endedBy === 'expired' || endedBy === 'deleted' ? <Notice message={t(endedBy)} /> : null}
      <WelcomePicture />
      <View style={styles.head}>
        <AppText role="heading" variant="title" centred>
          {t('title')}
        </AppText>
        <AppText centred>{t('intro')}</AppText>
      </View>
      <Field
        ref={field.ref}
        label={t('email')}
        icon="mail-outline"
        hint={t('emailHint')}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submit()}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('sendCode')} busy={sendCode.isPending} onPress={() => void submit()} />
      <Button
        compact
        variant="quiet"
        icon="shield-checkmark-outline"
        label={t('privacy')}
        onPress={openPrivacyPage}
        style={styles.foot}
      />
    </View>
  );
}
