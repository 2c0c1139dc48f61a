import { celesta, clap, electricPiano, kick, marimba, pluck, roundBass, shaker, warmPad } from '../instruments';
import type { Score } from '../mix';
import { accompany, chord, drumming, sections, softly, transposed, tune } from '../notation';

const G = chord('G2 B3 D4 G4 A4');
const G_OVER_B = chord('B1 G3 D4 G4 B4');
const Am7 = chord('A1 A3 C4 E4 G4');
const C = chord('C2 G3 C4 E4 G4');
const D = chord('D2 A3 D4 F#4 A4');
const Dsus = chord('D2 A3 D4 G4 A4');
const Em7 = chord('E2 B3 D4 E4 G4');

const strideChords = [C, G, D, Em7, C, G_OVER_B, Am7, D];
const glideChords = [Em7, C, G, D, Em7, C, Am7, Dsus];

const OPENING = ['E5:1 G5:2 E5:1 G5:1 A5:2 G5:1', 'B5:3 G5:3 D5:2', 'D5:1 F#5:2 D5:1 F#5:1 A5:2 F#5:1'];
const stride = tune(
  ...OPENING,
  'G5:3 E5:3 -:2',
  'E5:1 G5:2 E5:1 G5:1 A5:2 G5:1',
  'B5:3 D6:3 B5:2',
  'A5:3 G5:3 E5:2',
  'D5:4 -:4',
);
const strideAgain = tune(
  ...OPENING,
  'G5:3 B5:3 A5:1 G5:1',
  'E5:1 G5:2 E5:1 G5:1 A5:2 G5:1',
  'D6:3 B5:3 G5:2',
  'C6:1 B5:2 A5:1 G5:1 E5:2 G5:1',
  'A5:4 -:4',
);
const glide = tune(
  'B4:3 E5:3 G5:2',
  'G5:3 E5:5',
  'D5:3 G5:3 B5:2',
  'A5:6 -:2',
  'B5:3 G5:3 E5:2',
  'G5:3 E5:3 G5:2',
  'A5:3 C6:3 B5:2',
  'A5:4 -:4',
);

const SKIP = 'x_.x_.x.';
const WALK = 'b__.b.b_..b_B.b.';
const PICKING = '02130213';
const SHAKE = 'ooXoooXoooXoooXo';
const footfall = sections(drumming('X.X.'), drumming('XXXX'), drumming('X...', 'XoXX'), drumming('XXXX', 'XX..'));

/** An easy, sunny run in G, with the tune on a marimba. */
export const steadyStride: Score = {
  beatsPerMinute: 120,
  beats: 128,
  hallSec: 1.7,
  pulse: footfall,
  parts: [
    {
      instrument: marimba,
      notes: sections(stride, strideAgain, [], strideAgain),
      levelDb: 0,
      pan: 0.1,
      reverb: 0.4,
      echo: 0.2,
    },
    { instrument: electricPiano, notes: sections([], [], glide), levelDb: -1, reverb: 0.55, echo: 0.25 },
    {
      instrument: electricPiano,
      notes: sections(
        accompany(strideChords, SKIP),
        accompany(strideChords, SKIP),
        softly(accompany(glideChords, 'x')),
        accompany(strideChords, SKIP, 'x_.x_...'),
      ),
      levelDb: -3,
      pan: -0.4,
      reverb: 0.35,
    },
    {
      instrument: pluck,
      notes: sections(
        [],
        accompany(strideChords, PICKING),
        accompany(glideChords, PICKING),
        accompany(strideChords, PICKING, '0213....'),
      ),
      levelDb: -8,
      pan: 0.55,
      reverb: 0.35,
      echo: 0.3,
    },
    {
      instrument: warmPad,
      notes: sections([], [], accompany(glideChords, 'x'), accompany(strideChords, 'x', 'x.')),
      levelDb: -8,
      wide: true,
      reverb: 0.5,
      pump: 0.35,
    },
    {
      instrument: roundBass,
      notes: sections(
        accompany(strideChords, 'b__b__b.'),
        accompany(strideChords, WALK),
        softly(accompany(glideChords, 'b')),
        accompany(strideChords, WALK, 'b__b_...'),
      ),
      levelDb: -1.5,
      pump: 0.4,
    },
    {
      instrument: celesta,
      notes: sections([], [], [], transposed(strideAgain, 12)),
      levelDb: -15,
      pan: -0.3,
      reverb: 0.6,
    },
    { instrument: kick, notes: footfall, levelDb: -2.5 },
    {
      instrument: clap,
      notes: sections([], drumming('.X.X', '..X...Xo'), [], drumming('.X.X', '.X..')),
      levelDb: -16,
      wide: true,
      reverb: 0.5,
    },
    {
      instrument: shaker,
      notes: sections(drumming('oXoXoXoX'), drumming(SHAKE), softly(drumming(SHAKE)), drumming(SHAKE, 'oXoX....')),
      levelDb: -19,
      pan: 0.35,
      reverb: 0.2,
    },
  ],
};
