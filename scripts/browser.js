import { join } from 'node:path';
import { ROOT, step } from './setup.js';

/** Makes sure that there is a Chrome or Chromium to drive. */
export async function ensureChromium() {
  const { findChromium } = await import('../testing/chromium.js');
  if (findChromium()) return;
  const playwright = join(ROOT, 'node_modules/playwright-core/cli.js');
  step('Installing Chromium (or name one in CHROME_PATH)…', process.execPath, [
    playwright,
    'install',
    'chromium',
  ]);
}
