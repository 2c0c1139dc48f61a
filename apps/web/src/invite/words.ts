import {
  CHEER_MAX,
  CLIP_MAX_BYTES,
  CLIP_MAX_SECONDS,
  formatBytes,
  NICKNAME_MAX,
  PHOTO_MAX_BYTES,
} from '@race-story/core';

/** Messages that the page's state chooses between. Fixed labels stay beside their markup. */
export const words = {
  nameMissing: 'Add your name so the runner knows who this is from',
  nameTooLong: `Keep your name to ${NICKNAME_MAX} characters`,
  cheerMissing: 'Write a few words first, or tap one of the ideas',
  cheerMissingAfterFiles: 'Photos and clips go as soon as you choose them. For a cheer too, write a few words here.',
  cheerTooLong: `Keep your cheer to ${CHEER_MAX} characters`,
  notMedia: 'That isn’t a photo or a clip. Choose one from your camera or library.',
  emptyFile: 'That file is empty. Try choosing it again.',
  photoTooLarge: `This photo is too big. Photos can be up to ${formatBytes(PHOTO_MAX_BYTES)}.`,
  clipTooLarge: `This clip is too big. Clips can be up to ${formatBytes(CLIP_MAX_BYTES)}, so trim it and choose it again.`,
  clipTooLong: (seconds: number) =>
    `This clip lasts ${Math.round(seconds)} seconds. Trim it to ${CLIP_MAX_SECONDS} seconds and choose it again.`,
  gaveUp: "Couldn't send, try again",
};

export const CHEER_IDEAS = ['Go, go, go! 🎉', 'So proud of you ❤️', 'Looking strong 💪', 'You did it! 🏅'];
