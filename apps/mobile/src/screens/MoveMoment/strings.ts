export const moveMomentStrings = {
  title: 'Move position',
  help: 'Drag it, or tap the route.',
  distance: 'Distance from the start',
  time: 'Or pick a time',
  timeHint: 'You ran from {{start}} to {{finish}}, local time.',
  timeOutside: 'Pick a time from {{start}} to {{finish}}',
  hiddenEnd: 'This part of the route is hidden, so guests see the moment at the nearest end of the line.',
  save: 'Save position',
  saved: 'Moment moved',
} as const;
