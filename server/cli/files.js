import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { Argument, InvalidArgumentError, Option } from 'commander';
import { day } from '#rules/fields';
import { exportKinds, exportSheet } from '../sheets/exportSheet.js';
import { importSheet } from '../sheets/importSheet.js';
import { importKinds } from '../sheets/kinds/index.js';
import { forCompany, withStore } from './actions.js';

const MAX_MEGABYTES = 50;

async function readText(file) {
  const { size } = await stat(file);
  if (size > MAX_MEGABYTES * 2 ** 20)
    throw new Error(`${file} is over ${MAX_MEGABYTES} MB. Split it into several files.`);
  const bytes = await readFile(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(
      `${file} is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8". Nothing was imported.`,
    );
  }
}

/** Says how far the work is, once a second. A short import says nothing. */
function progressPrinter() {
  let printedAt = Date.now();
  return (step, done, total) => {
    if (Date.now() - printedAt < 1000) return;
    printedAt = Date.now();
    console.error(`${step}: ${done} of ${total}`);
  };
}

async function importFile({ store, company }, kind, file, { dateOrder }) {
  const options = { file, dateOrder, progress: progressPrinter() };
  const { count, passwords } = await importSheet(store, company, kind, await readText(file), options);
  console.log(`Imported ${count} ${count === 1 ? 'row' : 'rows'} of ${kind}.`);
  if (passwords.length > 0) console.log('New passwords, shown only this once:');
  for (const { email, password } of passwords) console.log(`${email}  ${password}`);
}

async function exportFile({ store, company }, kind, { from, to }) {
  if (from > to) throw new Error('--from must not be later than --to');
  await pipeline(exportSheet(store, company, kind, { from, to }), process.stdout).catch((error) => {
    // The reader has seen enough, as `head` does.
    if (error.code !== 'EPIPE') throw error;
  });
}

async function backup(store, file) {
  if (!store.backup) throw new Error('backup copies a SQLite database. For PostgreSQL, use pg_dump.');
  await writeFile(file, '', { flag: 'wx', mode: 0o600 }).catch((error) => {
    throw error.code === 'EEXIST' ? new Error(`${file} exists already. Name a new file.`) : error;
  });
  try {
    store.backup(file);
  } catch (error) {
    await rm(file);
    throw error;
  }
  console.log(`Saved a backup as ${file}.`);
}

function readDay(typed) {
  if (!typed || !day.isValidSync(typed)) throw new InvalidArgumentError('Write the day like 2027-06-25.');
  return typed;
}

export function addFileCommands(program) {
  forCompany(
    program
      .command('import')
      .description('load a CSV file, all or nothing; a row that is already there is updated')
      .addArgument(new Argument('<kind>').choices(Object.keys(importKinds)))
      .argument('<file>')
      .addOption(
        new Option('--date-order <order>', 'how to read a date like 01/02/2027').choices(['dmy', 'mdy']),
      ),
    importFile,
  );
  forCompany(
    program
      .command('export')
      .description('write CSV to standard output')
      .addArgument(new Argument('<kind>').choices(Object.keys(exportKinds)))
      .option('--from <day>', "a report's first day, like 2027-06-01", readDay)
      .option('--to <day>', "a report's last day", readDay),
    exportFile,
  );
  program
    .command('backup <file>')
    .description('copy the SQLite database, also while it is in use')
    .action(withStore(backup));
}
