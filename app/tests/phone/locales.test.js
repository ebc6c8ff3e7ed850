import { readdirSync, readFileSync } from 'node:fs';
import { resources } from '../../src/core/resources.js';
import { STATUS_TONES } from '../../src/styles/statusTones.js';

const flatten = (node, path = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
const slotsOf = (language) =>
  Object.fromEntries(
    flatten(resources[language].translation).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]),
  );

test('Spanish has every text that English has, with the same slots', () => {
  expect(slotsOf('es')).toStrictEqual(slotsOf('en'));
});

test('every text that the code names is there', () => {
  const files = readdirSync('src', { recursive: true }).filter((file) => /\.jsx?$/.test(file));
  const named = files.flatMap((file) =>
    [...readFileSync(`src/${file}`, 'utf8').matchAll(/\bt\('([\w.]+)'/g)].map(([, key]) => key),
  );
  const known = slotsOf('en');
  const statuses = Object.keys(STATUS_TONES).map((status) => `status.${status}`);
  expect(named.length).toBeGreaterThan(200);
  expect([...named, ...statuses].filter((key) => !(key in known || `${key}_other` in known))).toEqual([]);
});
