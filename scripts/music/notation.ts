export const BEATS_PER_BAR = 4;
export const BARS_PER_SECTION = 8;
const SECTION_BEATS = BEATS_PER_BAR * BARS_PER_SECTION;

export interface Note {
  beat: number;
  beats: number;
  /** A MIDI number: middle C is 60. Drums ignore it. */
  pitch: number;
  /** From 0 to 1. */
  force: number;
}

export interface Chord {
  bass: number;
  tones: number[];
}

/** Each letter sits at its semitone above C. */
const LETTERS = 'C D EF G A B';

/** The MIDI number of a name such as "F#5". */
export function pitchOf(name: string): number {
  const [, letter, sharp, octave] = /^([A-G])(#?)(\d)$/.exec(name) ?? [];
  if (!letter) throw new Error(`"${name}" is not a note`);
  return 12 * (Number(octave) + 1) + LETTERS.indexOf(letter) + (sharp ? 1 : 0);
}

/** "D2 A3 D4 F#4": the bass, then the voicing from the bottom up. */
export function chord(names: string): Chord {
  const [bass = 0, ...tones] = names.split(' ').map(pitchOf);
  return { bass, tones };
}

/** A tune, one string a bar: "F#5:3 E5:1 -:4" gives lengths in quavers, and "-" is a rest. */
export function tune(...bars: string[]): Note[] {
  return bars.flatMap((bar, barIndex) => {
    const notes: Note[] = [];
    let beat = 0;
    for (const word of bar.split(' ')) {
      const [name = '', quavers] = word.split(':');
      const beats = Number(quavers) / 2;
      // A player leans on long notes and passes lightly over short ones.
      const force = beats >= 1 ? 0.9 : 0.72;
      if (name !== '-') notes.push({ beat: barIndex * BEATS_PER_BAR + beat, beats, pitch: pitchOf(name), force });
      beat += beats;
    }
    if (beat !== BEATS_PER_BAR) throw new Error(`The bar "${bar}" has ${beat} beats`);
    return notes;
  });
}

/** The marks of one bar, spread evenly over it. "." is a rest and "_" holds the mark before. */
function stepsOf(pattern: string, barIndex: number): { mark: string; beat: number; beats: number }[] {
  const stepBeats = BEATS_PER_BAR / pattern.length;
  return Array.from(pattern.matchAll(/[^._]_*/g), (match) => ({
    mark: match[0].charAt(0),
    beat: barIndex * BEATS_PER_BAR + match.index * stepBeats,
    beats: match[0].length * stepBeats,
  }));
}

function pitchesFor(mark: string, { bass, tones }: Chord): number[] {
  if (mark === 'x') return tones;
  if (mark === 'b') return [bass];
  if (mark === 'B') return [bass + 12];
  return tones.slice(Number(mark), Number(mark) + 1);
}

/**
 * Plays a pattern over each chord, a bar at a time: "x" is the whole voicing, a digit one of its tones, "b" the bass
 * and "B" its octave. `lastBar` varies the end of the section.
 */
export function accompany(chords: Chord[], pattern: string, lastBar = pattern): Note[] {
  return chords.flatMap((harmony, barIndex) =>
    stepsOf(barIndex === chords.length - 1 ? lastBar : pattern, barIndex).flatMap(({ mark, beat, beats }) =>
      pitchesFor(mark, harmony).map((pitch) => ({ beat, beats, pitch, force: Number.isInteger(beat) ? 0.85 : 0.7 })),
    ),
  );
}

/** A section of one drum: "X" is a full stroke and "o" a light one. */
export function drumming(pattern: string, lastBar = pattern): Note[] {
  return Array.from({ length: BARS_PER_SECTION }, (_, barIndex) =>
    stepsOf(barIndex === BARS_PER_SECTION - 1 ? lastBar : pattern, barIndex),
  )
    .flat()
    .map(({ mark, beat, beats }) => ({ beat, beats, pitch: 0, force: mark === 'X' ? 1 : 0.55 }));
}

export function transposed(notes: Note[], semitones: number): Note[] {
  return notes.map((note) => ({ ...note, pitch: note.pitch + semitones }));
}

export function softly(notes: Note[]): Note[] {
  return notes.map((note) => ({ ...note, force: note.force * 0.72 }));
}

/** Lays sections end to end. An empty one is eight bars' rest. */
export function sections(...parts: Note[][]): Note[] {
  return parts.flatMap((notes, index) => notes.map((note) => ({ ...note, beat: note.beat + index * SECTION_BEATS })));
}
