import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

// No look-alikes (0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V). Fifteen of these twenty carry 64.8 bits, and with an
// eleven-digit number the code has 29 characters: all that a version 2 QR holds at level Q.
const ALPHABET = '3479ACDEFHJKMNPRTWXY';
const SECRET_LENGTH = 15;
const CODE = new RegExp(`^TK(\\d{1,11})(?:\\.([A-Z\\d]{1,32})|([${ALPHABET}]{${SECRET_LENGTH}}))$`);
const KEPT_LENGTH = 200;

/** @param {(below: number) => number} randomInt a cryptographic source */
export function makeSecret(randomInt) {
  let secret = '';
  while (secret.length < SECRET_LENGTH) secret += ALPHABET[randomInt(ALPHABET.length)];
  return secret;
}

/** The text in a ticket's QR. */
export function writeCode({ number, secret }) {
  return `TK${number}.${secret}`;
}

/** Drops what does not matter in a typed code: letter case, spaces, hyphens and a scanner's control keys. */
export function tidyCode(text) {
  // eslint-disable-next-line no-control-regex
  return text.replace(/[\s\u0000-\u001f\u007f\u2010-\u2015-]/g, '').toUpperCase();
}

/** @returns {{number: number, secret: string} | null} null if the text has not the form of a ticket's code */
export function readCode(text) {
  const match = CODE.exec(tidyCode(text));
  return match && { number: Number(match[1]), secret: match[2] ?? match[3] };
}

/** The code as it is shown and read aloud: "TK81. 4HX9A KM3TW 7CDEF". */
export function groupCode(code) {
  const [head, secret] = code.split('.');
  return `${head}. ${secret.match(/.{1,5}/g).join(' ')}`;
}

/** What a phone may hold of a code: enough to recognise it, not enough to make it. */
export function digestCode(code) {
  return bytesToHex(sha256(utf8ToBytes(writeCode(code))).subarray(0, 8));
}

/** The number in a ticket's id, which is also the number in its code. */
export function ticketNumber(ticketId) {
  return Number(ticketId.slice('tk_'.length));
}

/** What is recorded of a scan. Any QR can be scanned, and PostgreSQL cannot store a NUL. */
export function recordedScan(text) {
  return text.slice(0, KEPT_LENGTH).replaceAll('\0', '\ufffd');
}

/** Splits a search into the ticket number and the part of a secret that it may mean. */
export function readSearch(text) {
  const typed = tidyCode(text);
  const [, number, rest] = /^(?:TK)?(\d{1,11})(?:\.([A-Z\d]*))?$/.exec(typed) ?? [];
  const couldBeSecret = rest === undefined && /^[A-Z\d]{3,}$/.test(typed);
  return {
    number: number ? Number(number) : (readCode(typed)?.number ?? null),
    part: couldBeSecret ? typed : null,
  };
}
