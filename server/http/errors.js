import { Refusal } from '#rules/refusal';

/** Answers with `{code, message}`, whatever was thrown. */
export function answerError(error, request, reply) {
  const refusal = asRefusal(error, request);
  if (refusal) {
    const { status, code, message, facts } = refusal;
    return reply.code(status).send({ code, message, facts });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return reply.code(503).send({ code: 'unavailable', message: 'The server cannot do this now. Try again.' });
}

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413)
    return new Refusal('too_large', { limit: `${request.routeOptions.bodyLimit} bytes` });
  if (error.statusCode === 429) return new Refusal('too_many_requests');
  if (error.statusCode === 403 || error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode >= 400 && error.statusCode < 500)
    return new Refusal('malformed', { problem: error.message });
  return null;
}

/** What is logged of an error. A database error's other fields can quote a row, with its ticket code. */
export function loggedError({ name, code, message, stack }) {
  return { type: name, code, message, stack };
}
