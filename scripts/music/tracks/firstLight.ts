import { celesta, cymbal, feltPiano, kick, roundBass, shaker, warmPad } from '../instruments';
import type { Score } from '../mix';
import { accompany, chord, drumming, sections, softly, transposed, tune } from '../notation';

const D = chord('D2 A3 D4 E4 F#4');
const D_OVER_F_SHARP = chord('F#2 A3 D4 F#4 A4');
const Em7 = chord('E2 G3 B3 D4 G4');
const FSharpM7 = chord('F#2 A3 C#4 E4 A4');
const G = chord('G2 G3 B3 D4 F#4');
const A = chord('A2 A3 C#4 E4 A4');
const A_OVER_C_SHARP = chord('C#2 A3 C#4 E4 A4');
const Asus = chord('A2 A3 D4 E4 A4');
const Bm7 = chord('B1 F#3 B3 D4 F#4');

const questionChords = [D, A_OVER_C_SHARP, Bm7, G, D_OVER_F_SHARP, Em7, G, Asus];
const answerChords = [D, A_OVER_C_SHARP, Bm7, G, D_OVER_F_SHARP, Em7, A, D];
const sunriseChords = [G, A, FSharpM7, Bm7, G, D_OVER_F_SHARP, Em7, Asus];

const question = tune(
  'F#5:3 E5:1 D5:2 A4:2',
  'E5:6 -:1 A4:1',
  'D5:3 C#5:1 D5:2 F#5:2',
  'B4:6 -:2',
  'A5:3 F#5:1 E5:2 D5:2',
  'G5:3 F#5:1 E5:2 B4:2',
  'D5:3 B4:1 D5:2 F#5:2',
  'E5:6 -:2',
);
const answer = tune(
  'F#5:3 E5:1 D5:2 A4:2',
  'E5:4 A5:3 E5:1',
  'F#5:3 E5:1 F#5:2 A5:2',
  'B5:6 -:2',
  'A5:3 F#5:1 E5:2 D5:2',
  'G5:3 F#5:1 E5:2 D5:2',
  'E5:3 F#5:1 E5:2 C#5:2',
  'D5:4 -:1 D5:1 F#5:1 A5:1',
);
const sunrise = tune(
  'B5:3 A5:1 B5:2 D6:2',
  'C#6:3 B5:1 A5:4',
  'A5:3 F#5:1 A5:2 C#6:2',
  'B5:3 A5:1 F#5:4',
  'G5:3 A5:1 B5:2 D6:2',
  'A5:3 F#5:1 D5:4',
  'G5:3 F#5:1 E5:2 D5:2',
  'E5:4 -:4',
);

const RIPPLE = '01213212';
const heartbeat = sections([], softly(drumming('X.......')), drumming('X..oX...', 'X.......'));

/** A quiet piano piece in D that gathers warmth as it goes. */
export const firstLight: Score = {
  beatsPerMinute: 96,
  beats: 96,
  hallSec: 2.6,
  pulse: heartbeat,
  parts: [
    {
      instrument: feltPiano,
      notes: sections(question, answer, sunrise),
      levelDb: 0,
      pan: 0.15,
      reverb: 0.55,
      echo: 0.14,
    },
    {
      instrument: feltPiano,
      notes: sections(
        softly(accompany(questionChords, RIPPLE)),
        accompany(answerChords, RIPPLE),
        accompany(sunriseChords, RIPPLE, '0123_...'),
      ),
      levelDb: -3.5,
      pan: -0.35,
      reverb: 0.5,
    },
    {
      instrument: warmPad,
      notes: sections(
        softly(softly(accompany(questionChords, 'x'))),
        softly(accompany(answerChords, 'x')),
        accompany(sunriseChords, 'x', 'x_.'),
      ),
      levelDb: -6,
      wide: true,
      reverb: 0.6,
    },
    {
      instrument: roundBass,
      notes: sections(
        softly(accompany(questionChords, 'b')),
        accompany(answerChords, 'b____b__'),
        accompany(sunriseChords, 'b__bb___', 'b__.'),
      ),
      levelDb: -3,
      pump: 0.25,
    },
    { instrument: celesta, notes: sections([], [], transposed(sunrise, 12)), levelDb: -15, pan: 0.5, reverb: 0.8 },
    { instrument: kick, notes: heartbeat, levelDb: -7 },
    {
      instrument: shaker,
      notes: sections([], softly(drumming('oXoXoXoX')), drumming('o.Xoo.Xoo.Xoo.Xo', 'oXoX....')),
      levelDb: -23,
      pan: 0.45,
      reverb: 0.25,
    },
    { instrument: cymbal, notes: sections([], [], drumming('X').slice(0, 1)), levelDb: -26, wide: true, reverb: 0.5 },
  ],
};
