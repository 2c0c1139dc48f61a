import type { RouteLine } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import { POINTS_PER_PIXEL } from '../../../services/cards/exportCard';

/** Every length on a card is given in the exported picture's pixels. */
export const px = (pixels: number) => pixels * POINTS_PER_PIXEL;

export const CARD_WIDTH = 1080;
export const CARD_MARGIN = 72;

/** A story's top and bottom are left clear for the buttons that Instagram and WhatsApp draw over it. */
export const CARD_SIZES = {
  square: { height: 1080, top: 64, bottom: 48 },
  story: { height: 1920, top: 210, bottom: 190 },
} as const;
export type CardSize = keyof typeof CARD_SIZES;

export interface CardProps {
  race: Race;
  /** The line that guests see. It is empty where the trim leaves nothing. */
  line: RouteLine;
  size: CardSize;
}
