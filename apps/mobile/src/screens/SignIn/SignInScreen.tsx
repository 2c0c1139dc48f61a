import { useState } from 'react';
import { Screen, ScrollBody } from '../../components/common';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInScreen() {
  const [{ email, codeSent }, setProgress] = useState({ email: '', codeSent: false });
  return (
    <Screen isHome actions={null}>
      <ScrollBody>
        {codeSent ? (
          <CodeForm email={email} onChangeEmail={() => setProgress({ email, codeSent: false })} />
        ) : (
          <EmailForm initialEmail={email} onSent={(sentTo) => setProgress({ email: sentTo, codeSent: true })} />
        )}
      </ScrollBody>
    </Screen>
  );
}
