import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { raceTypeSchema } from '../api';
import * as format from '.';

describe('finish times', () => {
  it.each([
    ['3:45:10', 13_510],
    ['03:45:10', 13_510],
    ['3.45.10', 13_510],
    ['3,45,10', 13_510],
    [' 3 : 45 : 10 ', 13_510],
    ['３：４５：１０', 13_510],
    ['3h 45m 10s', 13_510],
    ['3:45:09.4', 13_510],
    ['24:30', 1470],
    ['24:29.8', 1470],
    ['75:30', 4530],
    ['27:10:05', 97_805],
  ])('reads %j', (text, seconds) => expect(format.parseFinishTime(text)).toBe(seconds));

  it.each(['', '0:00', '345', '3:75:10', '3:45:60', '-3:45:10', '1:2:3:4', '3:45:', '24:3', 'fast'])(
    'refuses %j',
    (text) => expect(format.parseFinishTime(text)).toBeNull(),
  );

  it('reads back what it writes', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 2_592_000 }),
        (s) => format.parseFinishTime(format.formatDuration(s)) === s,
      ),
      { seed: 5 },
    );
  });
});

describe('wording', () => {
  it.each([
    ['formatDuration', [13_510], '3:45:10'],
    ['formatDuration', [3599.6], '1:00:00'],
    ['formatDuration', [1470], '24:30'],
    ['formatPace', [359.7], '6:00'],
    ['formatKm', [42_195], '42.2 km'],
    ['formatKm', [1_234_567, 2], '1,234.57 km'],
    ['formatMetres', [1392], '1,392 m'],
    ['formatMetres', [-0.2], '0 m'],
    ['formatRaceDate', ['2026-04-06'], '6 April 2026'],
    ['formatTimeOfDay', ['2026-04-26T23:05:00Z', 'Europe/London'], '00:05'],
    ['formatBytes', [25 * 1024 * 1024], '25 MB'],
    ['formatBytes', [1536], '1.5 kB'],
    ['formatMoney', [499, 'GBP'], '£4.99'],
    ['formatMoney', [800, 'JPY'], 'JP¥800'],
    ['raceTypeLabel', ['half'], 'Half marathon'],
  ])('%s%j is %s', (name, values, text) => expect(format[name](...values)).toBe(text));

  it("lists the API's race types", () => expect(format.RACE_TYPES).toEqual(raceTypeSchema.options));
});
