export const profileStrings = {
  title: 'Profile',
  signedInAs: 'Signed in as',
  alerts: {
    label: 'Alerts',
    description: 'Tell me when someone adds a photo, clip or cheer. Alerts arrive while the app is open.',
    denied: 'Notifications are turned off for Race Story, so alerts appear only inside the app.',
    backlog: 'New moments are waiting',
  },
  purchases: {
    title: 'Purchases',
    none: 'Nothing yet. Pro is bought once, for one race.',
    status: { paid: 'Paid', pending: 'Pending', failed: 'Failed', refunded: 'Refunded' },
  },
  privacy: 'Privacy',
  signOut: 'Sign out',
  remove: {
    action: 'Delete account',
    title: 'Delete your account?',
    message: 'Every race, photo, clip and cheer is deleted for good, Pro races too. All your links stop working.',
    prompt: 'Type {{word}} to confirm',
  },
} as const;
