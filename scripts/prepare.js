import { realpathSync } from 'node:fs';
import { buildWebApp, ROOT } from './setup.js';

// npm runs this for `npm pack` and for an install from git, which both need the browser app built. It also runs it
// for a plain install in the checkout, which does not.
const { INIT_CWD = ROOT, npm_command: command } = process.env;
const inCheckout = ['ci', 'install'].includes(command) && realpathSync(INIT_CWD) === realpathSync(ROOT);
if (!inCheckout) buildWebApp();
