export const racesStrings = {
  title: 'My races',
  newRace: 'New race',
  emptyTitle: 'Add your first race',
  emptyMessage:
    'Start from a GPX file from your watch or Strava. Not run it yet? Add it now and invite your supporters.',
  open: 'Open race',
  review_one: '{{count}} moment to review',
  review_other: '{{count}} moments to review',
  noRoute: 'No route yet',
} as const;
