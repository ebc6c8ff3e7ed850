/** A phone's decoder is part of its camera module, and needs no loading. */
export function prepareDecoder() {}
