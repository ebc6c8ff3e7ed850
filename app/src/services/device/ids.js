import { getRandomValues } from 'expo-crypto';
import { bytesToHex } from '@noble/hashes/utils.js';
import { v7 } from 'uuid';

const randomBytes = (count) => getRandomValues(new Uint8Array(count));

/** A UUID that begins with the time, so that the server's index of them grows at its end. */
export const newId = () => v7({ random: randomBytes(16) });

export const newSecret = () => bytesToHex(randomBytes(32));
