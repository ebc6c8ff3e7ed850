import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextStage, STAGES } from './stages.js';
import { isSampleDue } from './tracking.js';

test('a mission moves one stage forward, and not from completed or cancelled', () => {
  assert.deepEqual([...STAGES, 'cancelled'].map(nextStage), [
    'en_route',
    'on_site',
    'in_progress',
    'completed',
    null,
    null,
  ]);
});

test('a sample is due every 30 s or 50 m while moving', () => {
  const last = { lat: 60, lng: 179.9999, at: 0 };
  const due = (metres, seconds) =>
    isSampleDue(last, { ...last, lat: 60 + metres / 111_195, at: seconds * 1000 });
  assert.ok(isSampleDue(null, last));
  assert.deepEqual([due(51, 1), due(49, 29), due(20, 30), due(3, 600)], [true, false, true, false]);
  assert.ok(
    !isSampleDue(last, { lat: 60, lng: -179.9999, at: 1000 }),
    'across the date line is eleven metres',
  );
});
