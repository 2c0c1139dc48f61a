import { clamp, countCharacters, formatKm, palette, type Viewport } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { drawRule, type Sheet, type Strip } from './sheet';

const GAP = 12;
const PHOTOS_MAX = 5;
/** A row that would pass `most` to fill the width has too few photos, and is `sparse` high instead. */
const ROW_HEIGHT = { least: 150, sparse: 220, most: 300 };
const CREDIT_HEIGHT = 22;
const PIXELS_PER_POINT = 300 / 72;
const CHEERS_MAX = 3;
/** Cheers up to this long can be read from across a room. */
const SHORT_CHEER = 110;

/** Gives a photo as a JPEG of this many pixels. */
export type PhotoSource = (photo: StoryMoment, width: number, height: number) => Promise<Buffer>;

/** Evenly spaced items from the first to the last, so that they span the day. */
function spread<T>(items: T[], count: number): T[] {
  if (items.length <= count) return items;
  const picks = Array.from({ length: count }, (_, pick) => Math.round((pick * (items.length - 1)) / (count - 1)));
  return items.filter((_, index) => picks.includes(index));
}

/** Only panoramas and screenshots are cropped, so nobody loses their head. */
function aspectOf({ media }: StoryMoment): number {
  return media ? clamp(media.width / media.height, 9 / 16, 16 / 9) : 1;
}

function fillingHeight(photos: StoryMoment[], width: number): number {
  return (width - GAP * (photos.length - 1)) / photos.reduce((sum, photo) => sum + aspectOf(photo), 0);
}

function choosePhotos(moments: StoryMoment[], width: number): StoryMoment[] {
  const all = moments.filter(({ kind }) => kind === 'photo');
  let photos = spread(all, PHOTOS_MAX);
  while (photos.length > 3 && fillingHeight(photos, width) < ROW_HEIGHT.least) photos = spread(all, photos.length - 1);
  return photos;
}

function chooseCheers({ type }: Sheet, moments: StoryMoment[]): StoryMoment[] {
  const all = moments.filter(({ kind, text }) => kind === 'cheer' && type.canSet(text ?? ''));
  const short = all.filter(({ text }) => countCharacters(text ?? '') <= SHORT_CHEER);
  return spread(short.length >= CHEERS_MAX ? short : all, CHEERS_MAX);
}

/** "12.4 km · Gran", centred under something whose foot is at `y`. */
function drawCredit(
  { type }: Sheet,
  { phase, placedDistM, nickname }: StoryMoment,
  x: number,
  y: number,
  width: number,
) {
  const text = [phase === 'during' && formatKm(placedDistM), type.canSet(nickname) && nickname]
    .filter(Boolean)
    .join(' · ');
  type.set(text, { size: 10, colour: palette.grey600 }, { width, height: 13 }).draw(x, y + 7);
}

function setQuote(sheet: Sheet, cheer: StoryMoment, size: number, box: Viewport) {
  const words = sheet.type.set(`“${cheer.text}”`, { size, colour: palette.navy }, box);
  const height = words.height + CREDIT_HEIGHT;
  return {
    height,
    drawAround(x: number, y: number) {
      words.draw(x, y - height / 2);
      drawCredit(sheet, cheer, x, y - height / 2 + words.height, box.width);
    },
  };
}

/** A row of photos. With `filler`, that cheer takes the width that they leave. */
async function photoStrip(
  sheet: Sheet,
  { photos, filler, source }: { photos: StoryMoment[]; filler?: StoryMoment; source: PhotoSource },
  { width, height }: Viewport,
): Promise<Strip> {
  const pixels = (points: number) => Math.round(points * PIXELS_PER_POINT);
  const prints = await Promise.all(
    photos.map(async (photo) => {
      const span = height * aspectOf(photo);
      return { photo, span, jpeg: await source(photo, pixels(span), pixels(height)) };
    }),
  );
  const spare = prints.reduce((left, { span }) => left - span - GAP, width);
  return {
    height: GAP + height + CREDIT_HEIGHT,
    draw() {
      let left = filler ? 0 : (spare + GAP) / 2;
      for (const { photo, span, jpeg } of prints) {
        sheet.doc.image(jpeg, left, GAP, { width: span, height });
        drawCredit(sheet, photo, left + span / 2, GAP + height, span);
        left += span + GAP;
      }
      if (!filler) return;
      sheet.doc.rect(left, GAP, spare, height).fill(palette.limeTint);
      setQuote(sheet, filler, 24, { width: spare - 48, height: height - 64 }).drawAround(
        left + spare / 2,
        GAP + height / 2,
      );
    },
  };
}

function cheerStrip(sheet: Sheet, cheers: StoryMoment[], width: number): Strip {
  const top = 24;
  const column = width / cheers.length;
  const quotes = cheers.map((cheer) => setQuote(sheet, cheer, 16, { width: Math.min(column - 36, 520), height: 110 }));
  const height = Math.max(...quotes.map((quote) => quote.height));
  return {
    height: top + height,
    draw: () =>
      quotes.forEach((quote, index) => {
        if (index > 0) drawRule(sheet, index * column, top, top + height, palette.grey300);
        quote.drawAround((index + 0.5) * column, top + height / 2);
      }),
  };
}

/** Some of the story's photos, and some of its cheers, each one whole. */
export async function momentStrips(
  sheet: Sheet,
  moments: StoryMoment[],
  width: number,
  source: PhotoSource,
): Promise<Strip[]> {
  const photos = choosePhotos(moments, width);
  const cheers = chooseCheers(sheet, moments);
  const strips: Strip[] = [];
  if (photos.length > 0) {
    const isSparse = fillingHeight(photos, width) > ROW_HEIGHT.most;
    const height = isSparse ? ROW_HEIGHT.sparse : fillingHeight(photos, width);
    strips.push(
      await photoStrip(sheet, { photos, source, filler: isSparse ? cheers.shift() : undefined }, { width, height }),
    );
  }
  if (cheers.length > 0) strips.push(cheerStrip(sheet, cheers, width));
  return strips;
}
