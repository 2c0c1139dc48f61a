import type { Viewport } from '../map/camera';
import { clamp } from '../map/columns';
import type { ReplayMoment, ReplayPopup } from './types';

/** The strip along the foot of a popup that carries the distance, and the nickname of a single moment. */
export const POPUP_CAPTION_HEIGHT = 32;

const CHEER_LINE = { height: 21, characters: 24 };

function singleSize({ media, text }: ReplayMoment): { width: number; height: number } {
  if (!media) {
    const lines = clamp(Math.ceil((text?.length ?? 0) / CHEER_LINE.characters), 2, 12);
    return { width: 248, height: lines * CHEER_LINE.height + 28 };
  }
  const aspect = clamp(media.width / media.height || 1, 0.75, 1.5);
  const width = Math.round(216 * Math.sqrt(aspect));
  return { width, height: Math.round(width / aspect) };
}

const CHEER_SIZES = [24, 20, 17, 15];
const SMALLEST_CHEER = 13;
/** Poppins' usual advance, with some slack for words that wrap early. */
const CHARACTER_EM = 0.66;

/** A cheer is set as large as its tile allows. One that is too long for the smallest type is cut at `lines`. */
export function cheerType(text: string, tile: Viewport, scale: number, isSigned: boolean) {
  const room = { width: tile.width / scale - 20, height: tile.height / scale - (isSigned ? 26 : 12) };
  const longestWord = Math.max(...text.split(' ').map((word) => word.length));
  const linesAt = (size: number) => Math.floor(room.height / (size * 1.35));
  const fits = (size: number) => {
    const perLine = Math.floor(room.width / (size * CHARACTER_EM));
    return longestWord <= perLine && text.length <= perLine + (linesAt(size) - 1) * (perLine - 2);
  };
  const size = CHEER_SIZES.find(fits) ?? SMALLEST_CHEER;
  return { fontSize: size * scale, lineHeight: size * 1.35 * scale, lines: Math.max(linesAt(size), 1) };
}

/** The card that these moments would like, before the room on screen has its say. */
export function idealCard(moments: readonly ReplayMoment[]): Pick<ReplayPopup, 'size' | 'tileAspect'> {
  const [first] = moments;
  const onlyCheers = moments.every((moment) => moment.kind === 'cheer');
  let body = { width: 320, height: moments.length === 2 ? 160 : 248 };
  if (onlyCheers) body = { width: 288, height: moments.length * 66 };
  if (first && moments.length === 1) body = singleSize(first);
  return { size: { ...body, height: body.height + POPUP_CAPTION_HEIGHT }, tileAspect: onlyCheers ? 3.5 : 1.1 };
}
