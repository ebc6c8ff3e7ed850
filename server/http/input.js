import { ValidationError } from 'yup';
import { matching, optionalText, shape } from '#rules/fields';
import { PROBLEMS } from '#rules/messages';
import { Refusal } from '#rules/refusal';

const STRICT = { strict: true, disableStackTrace: true };

/** The query of a paged list. */
export const pageQuery = shape({ cursor: matching(/^\d{1,15}$/, 'cursor') });

/** The query of a paged list that can be searched. */
export const searchQuery = pageQuery.shape({ search: optionalText(200) });

/** The refusal for a field that breaks a rule, given as a key of PROBLEMS. */
export function malformed(field, problem) {
  return new Refusal('malformed', { problem: `${field}: ${PROBLEMS[problem]}` });
}

/** Gives the value back if it fits the schema as it is, and throws a refusal that names the field if not. */
export function checked(schema, value, name) {
  try {
    return schema.validateSync(value, STRICT);
  } catch (error) {
    throw ValidationError.isError(error) ? malformed(error.path || name, error.message) : error;
  }
}
