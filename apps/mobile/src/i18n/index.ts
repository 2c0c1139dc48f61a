import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { signInStrings } from '../screens/SignIn/strings';
import { commonStrings } from './common';

/** One namespace for each screen's strings file. */
const english = {
  common: commonStrings,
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
