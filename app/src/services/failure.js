/**
 * Something that the user must be told. `code` names its message.
 * `definite` is true only where the server has said no, so that the request is known to have had no effect.
 */
export class Failure extends Error {
  constructor(code, { message = code, facts, status, definite = false, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { code, facts, status, definite });
  }
}
