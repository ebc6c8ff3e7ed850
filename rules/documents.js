/** A document that expires within this many days is flagged to its driver and, for a vehicle, to managers. */
export const DOCUMENT_NOTICE_DAYS = 30;
