import fs from 'node:fs/promises';
import path from 'node:path';
import { decodeRouteView, palette, PRODUCT_NAME } from '@race-story/core';
import PDFDocument from 'pdfkit';
import type { Context } from '../../context';
import { fileNotFound } from '../../http/sendStoredFile';
import { runSharp } from '../../media/photo/imaging';
import { requireMoment } from '../../moments/access';
import { buildStory } from '../../story/story';
import type { ExportOrder } from '../order';
import { momentStrips, type PhotoSource } from './moments';
import { drawPanel, figuresStrip } from './result';
import { drawAt, type Sheet } from './sheet';
import { Typesetter } from './Typesetter';

/** 14 mm of white all round, so that it prints with no bleed and a frame hides nothing. */
const MARGIN = 40;

/** An A3 page drawn from the story, so it can show nothing that a share link would not. */
export async function writePoster(ctx: Context, { race, target, signal, onProgress }: ExportOrder): Promise<void> {
  const story = await buildStory(ctx, race, '');
  const doc = new PDFDocument({ size: 'A3', margin: 0, info: { Title: race.name, Creator: PRODUCT_NAME } });
  const sheet: Sheet = { doc, type: new Typesetter(doc, path.join(ctx.buildDir, 'assets/fonts')) };
  const width = doc.page.width - 2 * MARGIN;

  const printPhoto: PhotoSource = async (photo, across, down) => {
    const key = (await requireMoment(ctx.db, photo.id)).displayKey;
    if (!key) throw fileNotFound();
    return ctx.files.withLocalCopy(key, (file) =>
      runSharp(file, {}, (image) =>
        image.resize(across, down).flatten({ background: palette.white }).jpeg({ quality: 92 }).toBuffer(),
      ),
    );
  };
  const strips = [
    figuresStrip(sheet, story.race, width),
    ...(await momentStrips(sheet, story.moments, width, printPhoto)),
  ];
  onProgress(0.5);

  // The route gets whatever height the rest leaves.
  const height = strips.reduce((left, strip) => left - strip.height, doc.page.height - 2 * MARGIN);
  const panel = { height, draw: () => drawPanel(sheet, story.race, decodeRouteView(story.route), { width, height }) };
  doc.lineCap('round').lineJoin('round');
  let top = MARGIN;
  for (const strip of [panel, ...strips]) {
    drawAt(sheet, MARGIN, top, () => strip.draw());
    top += strip.height;
  }
  doc.end();
  await fs.writeFile(target, doc, { signal });
}
