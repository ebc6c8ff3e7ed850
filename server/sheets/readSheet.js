import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
// Columns that people add for themselves, which are no misspelling of one of ours.
const ASIDES = /^(notes?|comments?|remarks?|description|notas?|no|nr|row|)$/;
const SUM = /^((grand|sub) ?)?(totals?|suma?):?$/i;
const MAX_ROWS = 200_000;

/** A fault in a file, with its place where it has one. */
export class SheetError extends Error {
  constructor(cause, { line, column } = {}) {
    super(cause);
    this.line = line;
    this.column = column;
  }
}

/** "Valid Minutes", "valid-minutes" and "valid_minutes" are one column, as are "E-mail" and "email". */
const bare = (heading) => heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** Undoes the apostrophe that `export` puts before text that a spreadsheet would run as a formula. */
const tidyCell = (cell) =>
  cell
    .trim()
    .replace(/^'(?='*[=+\-@])/, '')
    .normalize('NFC');

function parse(text, delimiter, preview) {
  const rows = [];
  let line = 1;
  let start = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const cells = data.map(tidyCell);
      if (cells.some(Boolean)) rows.push({ line, cells, broken: errors.length > 0 });
      line += text.slice(start, meta.cursor).split('\n').length - 1;
      start = meta.cursor;
      if (rows.length >= preview) parser.abort();
    },
  });
  return rows;
}

/** The separator and row that name most of the columns. What stands above that row is a title. */
function findHeader(text, names) {
  const known = new Set(names.map(bare));
  const candidates = SEPARATORS.flatMap((separator) =>
    parse(text.slice(0, 100_000), separator, HEADER_WITHIN_ROWS).map((row) => {
      const score = new Set(row.cells.map(bare).filter((heading) => known.has(heading))).size;
      return { ...row, separator, score };
    }),
  );
  return candidates.reduce((best, row) => (row.score > best.score ? row : best), { score: 0 });
}

function placeColumns(header, names, required) {
  const refuse = (cause, column) => {
    throw new SheetError(`${cause}. The columns are: ${names.join(', ')}`, { line: header.line, column });
  };
  if (header.score === 0) refuse('no header row was found');
  const placed = header.cells.map((heading) => names.find((name) => bare(name) === bare(heading)));
  const repeated = placed.find((name, index) => name && placed.indexOf(name) !== index);
  if (repeated) refuse('the header has this column twice', repeated);
  const missing = required.find((name) => !placed.includes(name));
  if (missing) refuse('the header lacks this column', missing);
  // Where one of our columns is absent, a column that we do not know may be its misspelling.
  const stranger = header.cells.find((heading, index) => !placed[index] && !ASIDES.test(bare(heading)));
  if (stranger && names.some((name) => !placed.includes(name))) refuse('this column is not known', stranger);
  return placed;
}

/**
 * Reads CSV text as a spreadsheet saves it.
 * @returns {{line: number, cells: object, problem?: string}[]} each row's cells by column name
 */
export function readSheet(source, names, required) {
  const text = source.replace(/\r\n?/g, '\n');
  const header = findHeader(text, names);
  const placed = placeColumns(header, names, required);
  const rows = parse(text, header.separator, MAX_ROWS + HEADER_WITHIN_ROWS + 1).filter(
    ({ line }) => line > header.line,
  );
  if (rows.length > MAX_ROWS)
    throw new SheetError(`it has more than ${MAX_ROWS} rows. Split it into several files`);

  return rows.map(({ line, cells, broken }, position) => {
    const named = placed.flatMap((name, index) => (name ? [[name, cells[index] ?? '']] : []));
    const stray = cells.find((cell, index) => cell && !header.cells[index]);
    const isSum = position > 0 && position === rows.length - 1 && SUM.test(cells.find(Boolean));
    const problem =
      (isSum && 'this looks like a row of totals. Delete it, or move it up if it is a record') ||
      (broken && 'a quotation mark is not closed, or stands inside a cell without being doubled') ||
      (stray &&
        `"${stray}" has no heading. Put quotation marks around a cell that holds "${header.separator}"`);
    return { line, cells: Object.fromEntries(named), problem };
  });
}
