import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyText, forAll } from '../testing/properties.js';
import { digestCode, groupCode, makeSecret, readCode, recordedScan, writeCode } from './ticketCode.js';
import { judge, reconcile, statusAt, voidObstacle } from './verdict.js';

const anyCode = fc.record(
  {
    number: fc.integer({ min: 1, max: 99_999_999_999 }),
    secret: fc
      .array(fc.nat(), { minLength: 15, maxLength: 15 })
      .map((draws) => makeSecret((below) => draws.pop() % below)),
  },
  { noNullPrototype: true },
);

test('a secret has over 60 bits, and no characters that look alike', () => {
  const secrets = Array.from({ length: 200 }, () => makeSecret(randomInt));
  const letters = new Set(secrets.join(''));
  assert.ok(secrets[0].length * Math.log2(letters.size) >= 60);
  assert.doesNotMatch([...letters].join(''), /[0OQ1IL2Z5S6G8BUV]/);
});

test('a code fits the 29 alphanumeric characters of a version 2 QR at level Q', () => {
  forAll(anyCode, (code) => assert.match(writeCode(code), /^[A-Z\d.]{1,29}$/));
});

test('a code reads the same however it is typed', () => {
  forAll(anyCode, (code) => {
    const text = writeCode(code);
    const forms = [
      text,
      groupCode(text),
      groupCode(text).toLowerCase().replaceAll(' ', '-'),
      `\x02 ${text}\r\n`,
      text.replace('.', ''),
    ];
    for (const typed of forms) assert.deepEqual(readCode(typed), code, typed);
  });
});

test('any text is a code or is not, and can be stored', () => {
  forAll(
    fc.oneof(
      anyText,
      anyText.map((text) => `TK1.${text}`),
    ),
    (text) => {
      const code = readCode(text);
      assert.ok(code === null || Number.isSafeInteger(code.number));
      assert.ok(!recordedScan(`\0${text}`).includes('\0'));
    },
  );
  assert.deepEqual(['TK81', 'TK81.', 'tk_81', 'https://example.com'].map(readCode), [null, null, null, null]);
});

test('the digest is the start of the SHA-256 of the code', () => {
  assert.equal(digestCode({ number: 81, secret: '4HX9AKM3TW7CDEF' }), '27c4e12333281071');
});

test('verdicts come in the order unknown, voided, expired, used, valid', () => {
  const at = (status, time) => judge({ status, validUntil: 1000 }, time);
  assert.equal(judge(undefined, 0), 'unknown');
  assert.deepEqual([at('voided', 0), at('used', 1001), at('used', 1000)], ['expired', 'expired', 'used']);
  assert.deepEqual([at('valid', 999), at('valid', 1000), at('valid', 1001)], ['valid', 'valid', 'expired']);
});

test('a ticket can be voided exactly when it would read Valid', () => {
  forAll(fc.constantFrom('valid', 'used', 'voided'), fc.nat(20), (status, at) => {
    const ticket = { status, validUntil: 10 };
    assert.equal(voidObstacle(ticket, at) === null, judge(ticket, at) === 'valid');
    assert.equal(statusAt(ticket, at) === 'valid', judge(ticket, at) === 'valid');
  });
});

test('a shown verdict is reconciled with the server as the table says', () => {
  const step = (shown, consumed, verdict) => reconcile({ shown, consumed, verdict });
  assert.deepEqual([step('valid', true, 'used'), step('valid', false, 'valid')], ['nothing', 'consume']);
  assert.deepEqual([step('valid', false, 'used'), step('valid', false, 'unknown')], ['conflict', 'conflict']);
  assert.deepEqual([step('unknown', true, 'used'), step('unknown', false, 'valid')], ['release', 'nothing']);
});
