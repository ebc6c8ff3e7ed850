import { create } from 'zustand';
import { phoneShelf, publicApi } from './phone.js';

const KEY = 'company';

/** The company that this phone is connected to, with its settings. */
export const useCompanyStore = create(() => ({ company: null }));

export async function loadCompany() {
  useCompanyStore.setState({ company: await phoneShelf.get(KEY) });
}

export async function setCompany(company) {
  if (JSON.stringify(company) === JSON.stringify(useCompanyStore.getState().company)) return;
  await phoneShelf.set(KEY, company);
  useCompanyStore.setState({ company });
}

export async function connectCompany(productNumber) {
  await setCompany(await publicApi.lookUpCompany(productNumber.trim()));
}
