import { boolean, number, object, string } from 'yup';
import { isPayable, MAX_AMOUNT, parseAmount } from './money.js';

// The fields that schemas are made of. Every message is a key of PROBLEMS.

const ZONED_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const WALL_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d)?$/;

const anyString = string().typeError('wrong_type').nonNullable('wrong_type');
const unlessEmpty = (isRight) => (value) => !value || isRight(value);

export const shape = (fields) => object(fields).typeError('wrong_type').required('required');

/** Text that may be empty or missing. One test holds both rules, as each test costs time on every sale. */
export const optionalText = (limit) =>
  anyString.test('text', (value, context) => {
    if (value?.length > limit) return context.createError({ message: 'too_long' });
    return !value?.includes('\0') || context.createError({ message: 'not_text' });
  });

export const text = (limit) =>
  optionalText(limit).test('filled', 'required', (value) => Boolean(value?.trim()));

export const matching = (pattern, problem) =>
  anyString.test(
    'form',
    problem,
    unlessEmpty((value) => pattern.test(value.trim())),
  );

export const id = text(200);
export const optionalId = optionalText(200).nullable();
export const scan = anyString.required('required').max(8000, 'too_long');
export const flag = boolean().typeError('wrong_type').required('required');
export const choice = (values) => anyString.oneOf(values, 'not_a_choice');
export const email = optionalText(254).concat(matching(/^[^\s@]+@[^\s@]+$/, 'email'));

export const decimal = (least, most, problem) =>
  number()
    .typeError(problem)
    .required('required')
    .test('range', problem, (value) => value >= least && value <= most);

/** Reads a whole number as people type it, or gives NaN. "60.0" is 60, and "12.000" is twelve thousand. */
export function parseWhole(typed) {
  const [, digits] = /^(\d{1,3}(?:[.,\s']\d{3})+|\d+)(?:[.,]00?)?$/.exec(typed.trim()) ?? [];
  return Number(digits?.replace(/\D/g, ''));
}

export const whole = (least, most, problem) =>
  decimal(least, most, problem)
    .integer(problem)
    .transform((value, typed) => (typeof typed === 'string' ? parseWhole(typed) : value));

const money = (isInRange, problem) =>
  anyString.test('amount', (value, context) => {
    if (!value) return context.createError({ message: 'required' });
    const cents = parseAmount(value);
    if (cents === null) return context.createError({ message: 'amount' });
    return isInRange(cents) || context.createError({ message: problem });
  });

export const amount = money(isPayable, 'amount_range');
export const openingFloat = money((cents) => cents <= MAX_AMOUNT, 'float_range');
export const countedAmount = money(() => true);

/** Whether the text is a day of the calendar. Date.parse alone reads 30 February as 2 March. */
function isDay(value) {
  const time = /^[12]\d{3}-\d\d-\d\d$/.test(value) && Date.parse(value);
  return Number.isFinite(time) && new Date(time).toISOString().startsWith(value);
}

const isTime = (value) =>
  ZONED_TIME.test(value) && isDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));

export const day = anyString.test('day', 'day', unlessEmpty(isDay));

/** A time with its offset. */
export const instant = anyString.required('required').test('time', 'time', unlessEmpty(isTime));

/** A time that may lack its offset, and is then on the company's clock. */
export const localTime = anyString.required('required').test(
  'time',
  'time',
  unlessEmpty((value) => isTime(WALL_TIME.test(value) ? `${value}Z` : value)),
);
