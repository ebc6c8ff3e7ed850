import { buildWebApp, installServer } from './setup.js';

installServer();
buildWebApp();
process.argv.splice(2, Infinity, 'demo');
await import('../server/cli/main.js');
