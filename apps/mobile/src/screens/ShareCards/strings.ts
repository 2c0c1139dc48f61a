export const shareCardsStrings = {
  title: 'Share cards',
  size: { label: 'Size', square: 'Square', story: 'Story' },
  template: { label: 'Template', route: 'Route', photo: 'Photo' },
  photos: 'Photo on the card',
  noPhotos: {
    title: 'No photo to use yet',
    message: 'Approve a photo, or add one of your own.',
    action: 'Go to Moments',
  },
  photoFailed: 'Couldn’t load this photo. Check your connection, or choose another.',
  preview: 'Preview of the card for {{name}}',
  export: 'Export card',
  downloaded: 'Card downloaded',
  removeMark: 'Remove the mark with Pro',
  finishTime: 'Finish time',
} as const;
