import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ensureChromium } from './browser.js';
import { APP, buildWebApp, installApp, installServer, ROOT, succeeds } from './setup.js';

// Usage: npm test [-- TEXT], which runs only the test files whose path holds TEXT. "phone" is Jest's part.

const [only = ''] = process.argv.slice(2);

installServer();
installApp();
buildWebApp();
await ensureChromium();

const { findPostgres, startPostgres } = await import('../testing/postgres.js');
if (!findPostgres() && process.env.CI)
  throw new Error('PostgreSQL is not installed, and CI may not skip it.');
const postgres = findPostgres() && (await startPostgres());

function nodeTests(folders, concurrency) {
  const files = folders
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true }).map((file) => join(folder, file)),
    )
    .filter((file) => file.endsWith('.test.js') && file.includes(only));
  const args = ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, ...files];
  return (
    files.length === 0 || succeeds(process.execPath, args, { env: { TEST_POSTGRES_URL: postgres?.url } })
  );
}

const jest = () => succeeds(process.execPath, [join(APP, 'node_modules/jest/bin/jest.js')], { cwd: APP });

const passed = {
  'rules, server and app services': nodeTests(['rules', 'server', 'app/tests/services'], 2),
  'Android and iOS presets': !'app/tests/phone'.includes(only) || jest(),
  'browser and faults': nodeTests(['e2e'], 2),
};
await postgres?.remove();

if (!postgres)
  console.log('\nSKIPPED: the tests on PostgreSQL, as this machine has no PostgreSQL server binaries.');
const failed = Object.keys(passed).filter((part) => !passed[part]);
if (failed.length > 0) console.log(`\nFAILED: ${failed.join('; ')}`);
process.exitCode = failed.length > 0 ? 1 : 0;
