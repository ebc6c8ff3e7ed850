import { fillMessage, REFUSALS } from './messages.js';

/** A definite "no" from a rule. It is an answer, not a fault, so it is no Error and carries no stack. */
export class Refusal {
  /** @param {string} code a key of REFUSALS  @param {object} [facts] what its message names */
  constructor(code, facts) {
    const [status, template] = REFUSALS[code];
    this.status = status;
    this.code = code;
    this.facts = facts;
    this.message = fillMessage(template, facts);
  }
}
