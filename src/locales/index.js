import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

registerPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  // React Native renders strings as text. Code that builds HTML escapes its own values.
  interpolation: { escapeValue: false },
});
