import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { openPhone } from '../testing/browserPhone.js';
import { launchChromium } from '../testing/chromium.js';
import { ROOT, scratchFolder, spawnServer } from '../testing/processes.js';

// It installs from the registry and may compile SQLite, so it stands apart from `npm test`.
// PACKAGE_FROM=git installs the last commit from its git URL, in place of the tarball.

const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_config_(local_)?prefix$/i.test(name)),
);
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

test('installed outside the checkout, the demo sells and checks a ticket, with no build tools in the package', async (t) => {
  const folder = scratchFolder();
  const pack = () =>
    join(folder, npm(ROOT, 'pack', '--silent', '--pack-destination', folder).trim().split('\n').at(-1));
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', process.env.PACKAGE_FROM === 'git' ? `git+${pathToFileURL(ROOT)}` : pack());
  for (const name of [
    'expo',
    'react-native',
    'metro',
    'eslint',
    'fleet-ticketing/app',
    'fleet-ticketing/server/access.test.js',
  ]) {
    assert.ok(!existsSync(join(folder, 'node_modules', name)), name);
  }

  const bin = join(folder, 'node_modules', '.bin', 'fleet-ticketing');
  const demo = await spawnServer({ HOME: folder, XDG_DATA_HOME: folder }, [bin, 'demo'], { cwd: folder });
  t.after(() => demo.stop());
  const browser = await launchChromium();
  t.after(() => browser.close());
  const phone = await openPhone(browser, demo.url);
  await phone.connect('DEMO2027');
  await phone.signIn('conductor@example.com', 'demo-ticket');
  await phone.openSession();
  const { picture } = await phone.sell();
  await phone.tab('Check');
  await phone.showCamera(picture);
  await phone.verdict(1, 'Valid');
  await phone.close();
});
