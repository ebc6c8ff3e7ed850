import { dateOrderOf } from './dates.js';
import { importKinds } from './kinds/index.js';
import { readSheet, SheetError } from './readSheet.js';

const PROBLEMS_SHOWN = 20;

async function contextOf({ db }, company) {
  const byColumn = async (table, column) => {
    const rows = await db.selectFrom(table).selectAll().where('companyId', '=', company.id).execute();
    return new Map(rows.map((row) => [row[column], row]));
  };
  const signIn = (currencyDisplay) =>
    new Intl.NumberFormat('en', { style: 'currency', currency: company.currency, currencyDisplay })
      .formatToParts(1)
      .find((part) => part.type === 'currency')
      .value.toLowerCase();
  return {
    company,
    staff: await byColumn('users', 'email'),
    vehicles: await byColumn('vehicles', 'plate'),
    currencySigns: ['code', 'symbol', 'narrowSymbol'].map(signIn),
  };
}

function readCells(kind, { line, cells, problem }, context, problems) {
  if (problem) return void problems.push(new SheetError(problem, { line }));
  const row = {};
  const before = problems.length;
  for (const [column, text] of Object.entries(cells)) {
    const { read, empty } = kind.columns[column];
    try {
      if (!text && empty === undefined) throw new SheetError('it is empty');
      row[column] = text ? read(text, context) : empty;
    } catch (error) {
      if (!(error instanceof SheetError)) throw error;
      problems.push(new SheetError(error.message, { line, column }));
    }
  }
  if (problems.length > before) return undefined;
  const [column, cause] = kind.problemIn?.(row) || [];
  return column ? void problems.push(new SheetError(cause, { line, column })) : row;
}

/** Rows that say the same thing twice count once. Rows that contradict each other are a problem. */
function rowKeeper(kind, problems) {
  const rows = new Map();
  const owners = new Map();
  const agrees = (seen, key, row, line, columns) => {
    const first = seen.get(key) ?? seen.set(key, { row, line }).get(key);
    const column = columns.find(
      (name) => String(first.row[name]).toLowerCase() !== String(row[name]).toLowerCase(),
    );
    if (column)
      problems.push(
        new SheetError(`line ${first.line} is the same record, with another value`, { line, column }),
      );
    return !column;
  };
  return {
    keep(row, line) {
      const key = JSON.stringify(kind.key(row)).toLowerCase();
      if (kind.owner && !agrees(owners, row[kind.owner[0]], row, line, kind.owner)) return;
      agrees(rows, key, row, line, Object.keys(row));
    },
    rows: () => [...rows.values()].map(({ row }) => row),
  };
}

function readRows(kind, text, context) {
  const names = Object.keys(kind.columns);
  const required = names.filter((name) => !kind.columns[name].optional);
  const lines = readSheet(text, names, required);
  const dated = names.filter((name) => kind.columns[name].dated);
  context.dateOrder ??= dateOrderOf(lines.flatMap(({ cells }) => dated.map((name) => cells[name] ?? '')));

  const problems = [];
  const keeper = rowKeeper(kind, problems);
  for (const [index, line] of lines.entries()) {
    const row = readCells(kind, line, context, problems);
    if (row) keeper.keep(row, line.line);
    if (problems.length >= PROBLEMS_SHOWN) break;
    context.progress?.('Reading', index + 1, lines.length);
  }
  if (problems.length > 0) throw new AggregateError(problems);
  return keeper.rows();
}

function describe(file, { message, line, column }) {
  return `${[file, line && `line ${line}`, column && `column ${column}`].filter(Boolean).join(', ')}: ${message}`;
}

/**
 * Loads CSV text, all or nothing. Slow work is done before the write, so that sales wait as little as possible.
 * @returns {Promise<{count: number, passwords: {email: string, password: string}[]}>}
 */
export async function importSheet(
  store,
  company,
  kindName,
  text,
  { file = kindName, dateOrder, progress } = {},
) {
  const kind = importKinds[kindName];
  const context = { ...(await contextOf(store, company)), dateOrder, progress, passwords: [] };
  let rows;
  try {
    rows = readRows(kind, text, context);
  } catch (error) {
    const problems = error.errors ?? [error];
    if (!(problems[0] instanceof SheetError)) throw error;
    throw new Error(
      [...problems.map((problem) => describe(file, problem)), 'Nothing was imported.'].join('\n'),
    );
  }
  await kind.prepare?.(rows, context);
  await store.write(async (tx) => {
    await tx.lock('company', company.id);
    await kind.save(tx, rows, context);
  });
  return { count: rows.length, passwords: context.passwords };
}
