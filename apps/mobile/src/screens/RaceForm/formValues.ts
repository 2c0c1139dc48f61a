import { formatDuration, parseFinishTime, suggestRace, type MeasuredRoute } from '@race-story/core';
import { newRaceSchema, type Race, raceTypeSchema } from '@race-story/core/api';
import { z } from 'zod';
import { deviceTimeZone } from '../../utils/calendar';
import { raceFormStrings } from './strings';

/** The server's own rules, fed from the text that the fields hold. */
export const raceFormSchema = z.object({
  name: newRaceSchema.shape.name,
  date: newRaceSchema.shape.date,
  type: z.string().min(1, raceFormStrings.chooseType).pipe(raceTypeSchema),
  finishSeconds: z
    .string()
    .trim()
    .refine((text) => text === '' || parseFinishTime(text) !== null, raceFormStrings.time.invalid)
    .transform((text): number | null | undefined => parseFinishTime(text))
    .pipe(newRaceSchema.shape.finishSeconds),
});
export type RaceFormText = z.input<typeof raceFormSchema>;
export type RaceFormValues = z.output<typeof raceFormSchema>;

type KnownValues = { [Name in keyof RaceFormText]?: Race[Name] | null };

export function toFormText({ name, date, type, finishSeconds }: KnownValues): RaceFormText {
  return {
    name: name ?? '',
    date: date ?? '',
    type: type ?? '',
    finishSeconds: finishSeconds ? formatDuration(finishSeconds) : '',
  };
}

const HOUR_MS = 3_600_000;
const DEGREES_PER_HOUR = 15;
/** No country's clocks are further than this from its sun. */
const HOME_HOURS = 3.5;

/** What a recording says about its race. For one run abroad, the sun dates it better than the device's zone. */
export function suggestedText(name: string | null, route: MeasuredRoute): RaceFormText {
  const { startMs } = route;
  const sunHours = (route.lon[0] ?? 0) / DEGREES_PER_HOUR;
  if (startMs !== null && Math.abs(sunHours + new Date(startMs).getTimezoneOffset() / 60) > HOME_HOURS) {
    return toFormText(suggestRace(name, { ...route, startMs: Math.round(startMs + sunHours * HOUR_MS) }, 'UTC'));
  }
  return toFormText(suggestRace(name, route, deviceTimeZone()));
}
