import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmedButton, Field } from '../../components/common';
import { useDeleteAccount } from '../../hooks/queries/account';

const CONFIRMING_WORD = 'DELETE';

export function DeleteAccountButton() {
  const { t } = useTranslation('profile', { keyPrefix: 'remove' });
  const deletion = useDeleteAccount();
  const [typed, setTyped] = useState('');
  return (
    <ConfirmedButton
      icon="trash-outline"
      label={t('action')}
      title={t('title')}
      message={t('message')}
      action={() => deletion.mutateAsync()}
      confirmDisabled={typed.trim() !== CONFIRMING_WORD}
      onClose={() => setTyped('')}
    >
      <Field
        label={t('prompt', { word: CONFIRMING_WORD })}
        icon="warning-outline"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmedButton>
  );
}
