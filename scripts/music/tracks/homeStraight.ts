import { brightStrings, clap, cymbal, feltPiano, hiHat, kick, pluck, roundBass, shaker } from '../instruments';
import type { Score } from '../mix';
import { accompany, chord, drumming, sections, softly, transposed, tune } from '../notation';

const A = chord('A1 A3 C#4 E4 A4');
const A_OVER_C_SHARP = chord('C#2 A3 C#4 E4 A4');
const D = chord('D2 A3 D4 F#4 A4');
const E = chord('E2 G#3 B3 E4 G#4');
const FSharpM = chord('F#2 A3 C#4 F#4 A4');

const diggingChords = [FSharpM, D, A, E, FSharpM, D, A, E];
const flyingChords = [D, E, FSharpM, A_OVER_C_SHARP, D, E, A, E];

const digging = tune(
  'C#5:3 C#5:3 E5:2',
  'F#5:3 E5:3 D5:2',
  'C#5:3 A4:3 C#5:2',
  'B4:6 -:2',
  'C#5:3 E5:3 F#5:2',
  'A5:3 F#5:3 D5:2',
  'E5:3 C#5:3 E5:2',
  'B4:2 E5:2 F#5:2 G#5:2',
);
const flying = tune(
  'A5:3 F#5:3 A5:2',
  'B5:3 G#5:3 E5:2',
  'A5:3 C#6:3 B5:1 A5:1',
  'E5:6 -:2',
  'A5:3 F#5:3 A5:2',
  'B5:3 G#5:3 B5:2',
  'C#6:3 B5:3 A5:2',
  'B5:4 -:4',
);

const SPARKLE = '0230230230231231';
const DRIVE = '.b.b.b.B';
const ROLL = 'o.o.o.o.ooooXoXX';
const crash = drumming('X').slice(0, 1);
const sprint = sections(drumming('XXXX', 'XXX.'), drumming('XXXX'), drumming('o...', 'oXX.'), drumming('XXXX', 'XX..'));

/** The last push, in A: a minor verse that opens into a bright chorus, twice. */
export const homeStraight: Score = {
  beatsPerMinute: 128,
  beats: 128,
  hallSec: 2.1,
  pulse: sprint,
  parts: [
    { instrument: feltPiano, notes: sections(digging, flying, digging, flying), levelDb: 0, reverb: 0.5, echo: 0.25 },
    {
      instrument: brightStrings,
      notes: sections([], softly(transposed(flying, -12)), [], transposed(flying, -12)),
      levelDb: -6,
      wide: true,
      reverb: 0.6,
    },
    {
      instrument: pluck,
      notes: sections(
        accompany(diggingChords, '02302312'),
        accompany(flyingChords, SPARKLE),
        softly(accompany(diggingChords, SPARKLE)),
        accompany(flyingChords, SPARKLE, '02302302........'),
      ),
      levelDb: -5,
      pan: 0.35,
      reverb: 0.35,
      echo: 0.35,
      pump: 0.3,
    },
    {
      instrument: brightStrings,
      notes: sections(
        softly(softly(accompany(diggingChords, 'x'))),
        accompany(flyingChords, 'x'),
        softly(accompany(diggingChords, 'x')),
        accompany(flyingChords, 'x', 'x.'),
      ),
      levelDb: -5,
      wide: true,
      reverb: 0.4,
      pump: 0.6,
    },
    {
      instrument: roundBass,
      notes: sections(
        accompany(diggingChords, DRIVE),
        accompany(flyingChords, DRIVE),
        softly(accompany(diggingChords, 'b')),
        accompany(flyingChords, DRIVE, '.b.b_...'),
      ),
      levelDb: -1,
      pump: 0.35,
    },
    { instrument: kick, notes: sprint, levelDb: -1 },
    {
      instrument: clap,
      notes: sections(softly(drumming('.', ROLL)), drumming('.X.X'), drumming('.', ROLL), drumming('.X.X', '.X..')),
      levelDb: -14,
      wide: true,
      reverb: 0.5,
    },
    {
      instrument: hiHat,
      notes: sections(drumming('.o.o.o.o'), drumming('.X.X.X.X'), [], drumming('.X.X.X.X', '.X.X....')),
      levelDb: -19,
      pan: -0.3,
    },
    {
      instrument: shaker,
      notes: sections([], [], drumming('oXoXoXoX'), drumming('XoooXoooXoooXooo', 'XoooXooo........')),
      levelDb: -22,
      pan: 0.5,
    },
    { instrument: cymbal, notes: sections([], crash, [], crash), levelDb: -21, wide: true, reverb: 0.5 },
  ],
};
