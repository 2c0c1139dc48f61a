import { execFileSync } from 'node:child_process';
import zlib from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { directionOf, inDrawingOrder, isRightToLeft } from '../src/exports/poster/direction';
import { useRaceDay } from './moments/support';
import { makeExport, makePoints } from './support';

const day = useRaceDay();

/** Makes a poster, and reads it back with Poppler. */
async function posterOf(details, fill = async () => undefined) {
  const race = await day.owner.buyPro(await day.owner.createRace(details));
  await fill(day.server.guestOf(race), race);
  const pdf = await day.owner.get((await makeExport(day.owner, race, 'poster')).downloadUrl);
  const read = (program, ...args) => execFileSync(program, args, { input: pdf, encoding: 'utf8' });
  const streams = [...pdf.toString('latin1').matchAll(/\/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs)];
  return {
    info: read('pdfinfo', '-'),
    text: read('pdftotext', '-raw', '-', '-').replace(/\s+/g, ' '),
    images: read('pdfimages', '-list', '-').trim().split('\n').slice(2),
    drawing: streams
      .map(([, bytes]) => String(zlib.inflateSync(Buffer.from(bytes, 'latin1'))))
      .find((text) => text.includes(' TJ\n')),
  };
}

describe('the poster', () => {
  it('is one A3 page with the result, a vector route, and only approved moments', async () => {
    const { info, text, images, drawing } = await posterOf({}, async (guest) => {
      await day.owner.approve(await guest.photo());
      await day.owner.approve(await guest.cheer('So proud of you'));
      await guest.photo();
      await guest.cheer('Not yet seen');
    });
    expect(info).toMatch(/Pages: +1\n.*\(A3\)/s);
    for (const words of ['Riverside 10K', '50:00', '10.0 km', '5:00 /km', 'So proud of you'])
      expect(text).toContain(words);
    expect(text).not.toContain('Not yet seen');
    expect(images).toEqual([expect.stringMatching(/ 300 +300 /)]);
    expect(drawing.match(/ l\n/g).length).toBeGreaterThan(800);
  });

  it('draws the same route whatever lies in the hidden ends', async () => {
    const points = makePoints({ shape: 'line' });
    const bare = points.map((point) => ({ ...point, eleM: 20 }));
    const lines = async (route) => (await posterOf({ points: route })).drawing.match(/.* l\n/g).join('');
    expect(await lines(bare.map((point, index) => (index === 3 ? { ...point, eleM: 900 } : point)))).toBe(
      await lines(bare),
    );
  });

  it('prints an 80-character accented name whole, with no heights', async () => {
    const name = 'Grand Trail des Écrins à Žďár nad Sázavou, Łódź, Ærøskøbing, São João & Đà Nẵng!';
    const { text, info } = await posterOf({ name, points: makePoints().map((point) => ({ ...point, eleM: null })) });
    expect([text.includes(name), /Pages: +1\n/.test(info)]).toEqual([true, true]);
  });

  it('prints other scripts and emoji, and never the box for a missing character', async () => {
    const track = makePoints({ shape: 'laps', laps: 12, distanceM: 4800 });
    const { text, drawing } = await posterOf({ name: 'சென்னை', type: 'half', points: track }, async (guest) => {
      for (const cheer of ['Давай! Μπράβο 🎉 ⏧', 'がんばれ 加油 화이팅', 'வாழ்த்துக்கள் friend', 'כל הכבוד ❤️ يا بطل 🏃🏽‍♀️'])
        await day.owner.approve(await guest.cheer(cheer));
    });
    for (const words of ['Half marathon', 'Давай!', 'Μπράβο', '🎉', 'がんばれ', '加油', '화이팅'])
      expect(text).toContain(words);
    expect(text).not.toContain('friend');
    const glyphs = [...drawing.matchAll(/<([0-9a-f]+)>/g)].flatMap(([, hex]) => hex.match(/.{4}/g));
    expect([glyphs.length > 100, glyphs.includes('0000')]).toEqual([true, false]);
  });
});

it.each([
  ['Go אב גד go', 'Go דג בא go'],
  ['אב (ג) 3:45 PB!', '!PB 3:45 (ג) בא'],
  ['2.0 km · אב', '2.0 km · בא'],
  ['اب ١٢٣', '١٢٣ با'],
])('draws %s in its reading order', (text, fromTheLeft) => {
  const runs = [...text].map((character) => ({ text: character, direction: directionOf(character) }));
  expect(
    inDrawingOrder(runs, isRightToLeft(text))
      .map((run) => run.text)
      .join(''),
  ).toBe(fromTheLeft);
});
