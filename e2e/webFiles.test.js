import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { suiteWorld } from '../testing/world.js';

describe("the browser app's files", () => {
  const world = suiteWorld('sqlite');
  const get = (path, encoding) => fetch(world.url + path, { headers: { 'accept-encoding': encoding } });
  const built = (path) => join(import.meta.dirname, '..', 'dist', path);

  for (const encoding of ['br', 'gzip', 'identity']) {
    test(`reach a browser that accepts ${encoding}, which keeps the code but asks for the page anew`, async () => {
      const page = await get('/', encoding);
      assert.equal(page.headers.get('cache-control'), 'no-cache');
      const [, path] = /<script src="([^"]+)"/.exec(await page.text());
      const code = await get(path, encoding);
      assert.ok((await code.text()) === readFileSync(built(path), 'utf8'), 'the code arrives whole');
      assert.equal(code.headers.get('content-encoding') ?? 'identity', encoding);
      assert.match(code.headers.get('content-type'), /javascript/);
      assert.match(code.headers.get('cache-control'), /immutable/);
      assert.match(code.headers.get('vary'), /accept-encoding/i);
      if (encoding === 'br')
        assert.equal(Number(code.headers.get('content-length')), statSync(built(`${path}.br`)).size);
      assert.equal((await (await get('/missing.js', encoding)).json()).code, 'not_found');
    });
  }
});
