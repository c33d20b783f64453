import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
    defaultNS: (keyof typeof en)[];
  }
}

// eslint-disable-next-line no-restricted-syntax -- The words are constants, and the same for all.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  initAsync: false,
  // React never reads text as markup, so escaping would only show as entities.
  interpolation: { escapeValue: false },
});
