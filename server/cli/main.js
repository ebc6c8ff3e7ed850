#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { addCompanyCommands } from './company.js';
import { addFileCommands } from './files.js';
import { addServeCommands } from './serve.js';
import { addStaffCommands } from './staff.js';

const { description, version } = JSON.parse(
  readFileSync(new URL('../../package.json', import.meta.url), 'utf8'),
);
const program = new Command('fleet-ticketing').description(description).version(version).showHelpAfterError();
program.addHelpText('after', '\nDATABASE_URL names the database: a SQLite file, or postgres://…');

for (const add of [addServeCommands, addCompanyCommands, addFileCommands, addStaffCommands]) add(program);

try {
  await program.parseAsync();
} catch (error) {
  // A connection refused on several addresses is an AggregateError with no message of its own.
  console.error(error.message || error.errors?.[0].message);
  process.exitCode = 1;
}
