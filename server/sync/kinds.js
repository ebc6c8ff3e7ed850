import { cashOperations } from '../cash/operations.js';
import { checkOperations } from '../checks/operations.js';
import { drivingOperations } from '../driving/operations.js';
import { rentalOperations } from '../rentals/operations.js';

/**
 * Every kind of queued operation: `{role, schema, apply, alert?}`.
 *
 * `apply(tx, {user, id, at, payload})` throws a Refusal to reject the operation and undo its work, or returns
 * one to reject it and keep that work. `alert(payload)` gives `[kind, facts]` for a rejection that managers must
 * hear of, because the thing has already happened outside.
 */
export const operationKinds = new Map(
  Object.entries({ ...cashOperations, ...checkOperations, ...drivingOperations, ...rentalOperations }),
);
