export const signInStrings = {
  title: 'Your race,\nas everyone saw it',
  intro: 'Turn your route and your supporters’ photos and cheers into a story to keep.',
  email: 'Email',
  emailHint: 'We’ll email you a code to sign in or sign up.',
  sendCode: 'Send code',
  privacy: 'No ads and no tracking',
  expired: 'You have been signed out. Sign in again to carry on.',
  deleted: 'Your account and everything in it has been deleted.',
  code: {
    title: 'Check your email',
    sentTo: 'We sent a six-digit code to',
    label: 'Six-digit code',
    local:
      'This server is in local mode, so no email was sent. Your code is in the server’s terminal, and in the outbox folder of its data directory.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'New code sent',
    changeEmail: 'Use another email',
  },
} as const;
