import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const RACE_TABS = ['overview', 'moments', 'share'] as const;
export type RaceTab = (typeof RACE_TABS)[number];

export type RouteParams = {
  SignIn: undefined;
  Races: undefined;
  RaceForm: { raceId?: string } | undefined;
  RaceDetail: { raceId: string; tab?: RaceTab };
  MomentReview: { raceId: string; momentId: string };
  MoveMoment: { raceId: string; momentId: string };
  Replay: { raceId: string };
  ShareCards: { raceId: string };
  Pro: { raceId?: string } | undefined;
  Profile: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
