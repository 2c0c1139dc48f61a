export { allowSoundWhenSilenced } from './session';
