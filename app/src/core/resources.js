import { ALERTS, PROBLEMS, REFUSALS } from '@fleet-ticketing/rules/messages';
import en from '../../locales/en.json';
import es from '../../locales/es.json';

const wordsOf = (table) =>
  Object.fromEntries(Object.entries(table).map(([code, [, words]]) => [code, words]));

/** The app's text. The English of what the server says comes from the rules, where the server has it too. */
export const resources = {
  en: {
    translation: {
      ...en,
      errors: { ...wordsOf(REFUSALS), ...en.errors },
      problems: PROBLEMS,
      alertText: wordsOf(ALERTS),
    },
  },
  es: { translation: es },
};
