/** The most operations that one sync takes. */
export const MAX_SYNC_BATCH = 500;
