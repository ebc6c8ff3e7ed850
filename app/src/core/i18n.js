import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { resources } from './resources.js';

const locales = getLocales();

/** How numbers and dates are written: the phone's own way, whatever language the app speaks. */
export const localeTag = locales[0]?.languageTag ?? 'en';

export const i18n = createInstance();

i18n.init({
  resources,
  lng: locales.map(({ languageCode }) => languageCode).find((code) => code in resources) ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text, and the receipt escapes its own.
  interpolation: { escapeValue: false },
});

/** What to tell the user of a failure, or of a refusal that the queue recorded. */
export function explain({ code, facts, message, status }) {
  return i18n.t(`errors.${code}`, {
    replace: facts ?? {},
    defaultValue: status ? message : i18n.t('errors.unexpected'),
  });
}
