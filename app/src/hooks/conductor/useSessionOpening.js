import { useWork } from '../useWork.js';

/** Opens a cash session on the values of its form. */
export const useSessionOpening = () => useWork().desk.openSession;
