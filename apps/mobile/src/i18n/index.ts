import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { mapStrings } from '../components/map/strings';
import { momentReviewStrings } from '../screens/MomentReview/strings';
import { momentsStrings } from '../screens/Moments/strings';
import { moveMomentStrings } from '../screens/MoveMoment/strings';
import { proStrings } from '../screens/Pro/strings';
import { profileStrings } from '../screens/Profile/strings';
import { raceDetailStrings } from '../screens/RaceDetail/strings';
import { raceFormStrings } from '../screens/RaceForm/strings';
import { racesStrings } from '../screens/Races/strings';
import { replayStrings } from '../screens/Replay/strings';
import { shareCardsStrings } from '../screens/ShareCards/strings';
import { signInStrings } from '../screens/SignIn/strings';
import { commonStrings } from './common';

/** One namespace for each screen's strings file. */
const english = {
  common: commonStrings,
  map: mapStrings,
  momentReview: momentReviewStrings,
  moments: momentsStrings,
  moveMoment: moveMomentStrings,
  pro: proStrings,
  profile: profileStrings,
  raceDetail: raceDetailStrings,
  raceForm: raceFormStrings,
  races: racesStrings,
  replay: replayStrings,
  shareCards: shareCardsStrings,
  signIn: signInStrings,
} as const;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: english },
  initAsync: false,
  // React never reads text as markup, so escaping would only show entities. Users' text is never a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
