export { ClipPlayer } from './ClipPlayer';
