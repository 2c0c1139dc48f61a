import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RouteParams } from './routes';

/** Screens that are opened from a race. A link to one puts that race under it, so Back leads there. */
const ABOVE_A_RACE: string[] = ['MomentReview', 'Replay', 'ShareCards', 'RaceForm', 'Pro'];

export const linking: LinkingOptions<RouteParams> = {
  prefixes: [createURL('/')],
  config: {
    path: 'app',
    screens: {
      SignIn: 'sign-in',
      Races: '',
      RaceForm: 'race-form/:raceId?',
      RaceDetail: 'races/:raceId',
      MomentReview: 'races/:raceId/moments/:momentId',
      Replay: 'races/:raceId/replay',
      ShareCards: 'races/:raceId/cards',
      Pro: 'pro/:raceId?',
      Profile: 'profile',
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const target = state?.routes[0];
    if (!target || target.name === 'Races' || target.name === 'SignIn') return state;

    const { raceId } = (target.params ?? {}) as { raceId?: string };
    const race = raceId && ABOVE_A_RACE.includes(target.name) ? [{ name: 'RaceDetail', params: { raceId } }] : [];
    const routes = [{ name: 'Races' }, ...race, target];
    return { index: routes.length - 1, routes };
  },
};
