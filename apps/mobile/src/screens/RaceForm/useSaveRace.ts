import { type RecordedPoint, toRouteUpload } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { momentsKey } from '../../hooks/queries/keys';
import { storeRace } from '../../hooks/queries/races';
import { toFailure } from '../../services/api/failure';
import { racesApi } from '../../services/api/races';
import { deviceTimeZone } from '../../utils/calendar';
import type { RaceFormValues } from './formValues';

/** Saves the details and then the route. However often it fails and is tried again, it makes one race. */
export function useSaveRace(existingId: string | undefined) {
  const client = useQueryClient();
  const raceId = useRef(existingId);
  /** A request to create the race that got no answer, and so may have worked. */
  const unanswered = useRef<{ values: RaceFormValues; earlierIds: string[] } | null>(null);
  const detailsSaved = useRef(false);
  const [routePercent, setRoutePercent] = useState<number | null>(null);

  async function create(values: RaceFormValues): Promise<Race> {
    const races = await racesApi.list();
    const last = unanswered.current;
    const made = last && races.find(({ id, name }) => !last.earlierIds.includes(id) && name === last.values.name);
    if (made) return racesApi.change(made.id, values);

    try {
      return await racesApi.create({ ...values, timeZone: deviceTimeZone() });
    } catch (error) {
      if (toFailure(error).code === 'unreachable')
        unanswered.current = { values, earlierIds: races.map(({ id }) => id) };
      throw error;
    }
  }

  const saving = useMutation({
    gcTime: 0,
    onSettled: () => setRoutePercent(null),
    mutationFn: async ({ values, points }: { values: RaceFormValues; points?: RecordedPoint[] }) => {
      detailsSaved.current = false;
      const race = await (raceId.current ? racesApi.change(raceId.current, values) : create(values));
      raceId.current = race.id;
      detailsSaved.current = true;
      storeRace(client, race);
      if (points) {
        storeRace(client, await racesApi.putRoute(race.id, toRouteUpload(points), setRoutePercent));
        // A new route places the moments again.
        void client.invalidateQueries({ queryKey: momentsKey(race.id) });
      }
      return race.id;
    },
  });

  return { ...saving, routePercent, onlyRouteFailed: saving.isError && detailsSaved.current };
}
