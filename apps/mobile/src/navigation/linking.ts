import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RaceTab, RouteParams } from './routes';

/** Screens that are opened from a race's tab. A link to one puts that tab under it, so Back leads there. */
const OPENED_FROM: Partial<Record<string, RaceTab>> = {
  MomentReview: 'moments',
  MoveMoment: 'moments',
  ShareCards: 'share',
  Replay: 'overview',
  RaceForm: 'overview',
  Pro: 'overview',
};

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
      MoveMoment: 'races/:raceId/moments/:momentId/move',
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
    const tab = OPENED_FROM[target.name];
    const race = raceId && tab ? [{ name: 'RaceDetail', params: { raceId, tab } }] : [];
    const routes = [{ name: 'Races' }, ...race, target];
    return { index: routes.length - 1, routes };
  },
};
