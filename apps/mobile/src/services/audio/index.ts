export { allowSoundWhenSilenced } from './session';
export { useMusic, type MusicCue } from './useMusic';
