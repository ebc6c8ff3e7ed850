/** A phone gives keys only to the focused field, so there are no others to hear of. */
export function onStrayKey() {}
