import { createFormat } from '../core/format.js';
import { i18n, localeTag } from '../core/i18n.js';
import { useCompanyStore } from '../stores/company.js';
import { useNow } from './useNow.js';

// Making a formatter is slow on a phone, so all screens share one for each company.
const formats = new WeakMap();

export const useCompany = () => useCompanyStore((state) => state.company);

/** Writers of money and time for the connected company. */
export function useFormat() {
  const company = useCompany();
  if (!formats.has(company)) formats.set(company, createFormat(company, localeTag, i18n.t));
  return formats.get(company);
}

/** Today on the company's clock, as "YYYY-MM-DD". */
export const useToday = () => useFormat().isoDay(useNow());
