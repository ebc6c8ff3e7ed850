import * as field from '#rules/fields';
import { PROBLEMS } from '#rules/messages';
import { parseAmount } from '#rules/money';
import { tidyEmail } from '../auth/accounts.js';
import { readDay, readTime } from './dates.js';
import { SheetError } from './readSheet.js';

// A column is `{read(text, context)}`. `context` holds the company, its staff and its vehicles.

const column = (read) => ({ read });

function refuse(cause) {
  throw new SheetError(cause);
}

function bySchema(schema, value) {
  try {
    return schema.validateSync(value, { strict: true, disableStackTrace: true });
  } catch (error) {
    return refuse(`"${value.slice(0, 60)}": ${PROBLEMS[error.message]}`);
  }
}

/** A column that a file may leave out, which keeps what is stored, or leave empty, which gives `empty`. */
export const optional = (inner, empty = null) => ({ ...inner, optional: true, empty });

/** A column that must be in the file, but may be empty. */
export const orEmpty = (inner, empty) => ({ ...inner, empty });

export function text(limit) {
  const schema = field.text(limit);
  return column((cell) => bySchema(schema, cell));
}

export const name = column((cell) => shortText.read(cell.replace(/\s+/g, ' ')));
const shortText = text(200);

export const email = column((cell) => tidyEmail(bySchema(field.email, cell)));

export const plate = column((cell) => name.read(cell).toUpperCase());

/** An amount, with or without the company's own currency sign or code beside it. */
export const amount = column((cell, { currencySigns }) => {
  const sign = currencySigns.find(
    (mark) => cell.toLowerCase().startsWith(mark) || cell.toLowerCase().endsWith(mark),
  );
  return parseAmount(bySchema(field.amount, sign ? cell.toLowerCase().replace(sign, '').trim() : cell));
});

export const whole = (least, most) =>
  column((cell) => {
    const value = field.parseWhole(cell);
    return value >= least && value <= most
      ? value
      : refuse(`"${cell}" is not a whole number from ${least} to ${most}`);
  });

export const degrees = (most) =>
  column((cell) => {
    const value = Number(cell.replace('\u2212', '-').replace(',', '.'));
    return Math.abs(value) <= most
      ? value
      : refuse(`"${cell}" is not a number of degrees from -${most} to ${most}`);
  });

export const choice = (values) =>
  column((cell) => {
    const value = cell.toLowerCase().replace(/[\s-]+/g, '_');
    return values.includes(value) ? value : refuse(`"${cell}" is not one of: ${values.join(', ')}`);
  });

export const flag = column((cell) => {
  if (/^(y|yes|true|1|x|s[ií]|cancell?ed)$/i.test(cell)) return 1;
  return /^(n|no|false|0)$/i.test(cell) ? 0 : refuse(`"${cell}" is neither yes nor no`);
});

export const list = (inner) =>
  column((cell, context) => {
    const items = cell.split(/[\s,;]+/).filter(Boolean);
    return items.length > 0
      ? [...new Set(items.map((item) => inner.read(item, context)))]
      : refuse('it is empty');
  });

export const day = { read: readDay, dated: true };
export const time = { read: readTime, dated: true };

/** The id of a member of staff who holds a role, from an e-mail. */
export const staff = (role) =>
  column((cell, context) => {
    const user = context.staff.get(email.read(cell)) ?? refuse(`${cell} has no account. Import staff first`);
    return JSON.parse(user.roles).includes(role) ? user.id : refuse(`${cell} does not have the ${role} role`);
  });

/** The id of a vehicle, from its plate. */
export const vehicle = column(
  (cell, { vehicles }) =>
    vehicles.get(plate.read(cell))?.id ?? refuse(`${cell} is no vehicle. Import vehicles first`),
);
