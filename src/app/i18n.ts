import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishTranslations } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTranslations };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: englishTranslations } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
