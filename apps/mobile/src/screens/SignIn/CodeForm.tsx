import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, IconBadge, Notice, ProblemText, showFailure, showToast } from '../../components/common';
import { RESEND_CODE_SECONDS } from '../../constants/timing';
import { useSendCode, useSignIn } from '../../hooks/queries/account';
import { useServerInfo } from '../../hooks/queries/serverInfo';
import { failureMessage } from '../../services/api/failure';
import { CODE_LENGTH, CodeBoxes } from './CodeBoxes';
import { styles } from './styles';

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation('signIn', { keyPrefix: 'code' });
  const isLocal = useServerInfo().data?.mode === 'local';
  const signIn = useSignIn(email);
  const [code, setCode] = useState('');

  function type(typed: string) {
    if (signIn.isPending || typed === code) return;
    setCode(typed);
    if (typed.length === CODE_LENGTH) signIn.mutate(typed);
    else signIn.reset();
  }

  return (
    <View style={styles.step}>
      <View style={styles.head}>
        <IconBadge name="mail-outline" />
        <AppText role="heading" variant="title" centred>
          {t('title')}
        </AppText>
        <AppText centred>{t('sentTo')}</AppText>
        <AppText variant="strong" centred style={styles.address}>
          {email}
        </AppText>
      </View>
      <CodeBoxes label={t('label')} value={code} isWrong={signIn.isError} onChange={type} />
      {signIn.error && <ProblemText>{failureMessage(signIn.error)}</ProblemText>}
      {isLocal && <Notice icon="terminal-outline" message={t('local')} />}
      <Button
        label={t('submit')}
        busy={signIn.isPending}
        disabled={code.length < CODE_LENGTH}
        onPress={() => signIn.mutate(code)}
      />
      <View>
        <ResendButton email={email} onSent={() => type('')} />
        <Button compact variant="quiet" label={t('changeEmail')} onPress={onChangeEmail} />
      </View>
    </View>
  );
}

function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const { t } = useTranslation('signIn', { keyPrefix: 'code' });
  const sendCode = useSendCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(Date.now);
  // Counted from the clock, because timers stop while the owner is away in their mail app.
  const seconds = Math.min(RESEND_CODE_SECONDS, RESEND_CODE_SECONDS - Math.floor((now - sentAt) / 1000));

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const resend = () =>
    sendCode.mutate(email, {
      onSuccess: () => {
        setSentAt(Date.now());
        showToast(t('resent'));
        onSent();
      },
      onError: showFailure,
    });

  return (
    <Button
      compact
      variant="quiet"
      label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
      disabled={seconds > 0}
      busy={sendCode.isPending}
      onPress={resend}
    />
  );
}
