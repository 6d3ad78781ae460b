import { STATUS_CODES } from 'node:http';
import { PROBLEM_STATUS, type FieldErrorCode, type Problem, type ProblemCode } from '@clickweir/contract';
import type { ErrorRequestHandler, Response } from 'express';
import { isDatabaseUnavailable } from '../db/availability';
import type { Log } from '../log';
import { errorPageFor } from './error-page';

type ProblemDetails = Omit<Problem, 'type' | 'title' | 'status' | 'code'>;

/** A refusal that reaches the caller as a problem document. */
export class ApiError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, details: ProblemDetails = {}) {
    super(details.detail ?? code);
    const status = PROBLEM_STATUS[code];
    this.problem = { type: 'about:blank', title: STATUS_CODES[status] ?? code, status, code, ...details };
  }
}

export function invalidField(field: string, code: FieldErrorCode = 'invalid'): ApiError {
  return new ApiError('invalid_input', { errors: [{ field, code }] });
}

export function sendProblem(response: Response, problem: Problem): void {
  if (problem.retryAfterSeconds) response.set('Retry-After', String(problem.retryAfterSeconds));
  if (problem.code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
  response.status(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}

function problemOf(error: unknown, log: Log): Problem {
  if (error instanceof ApiError) return error.problem;
  // Express and its body parsers mark what is the caller's fault with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  const callersFault = error instanceof URIError || (error instanceof Error && 'expose' in error && error.expose);
  if (callersFault) {
    const code = status === 413 ? 'too_large' : status === 415 ? 'unsupported_media_type' : 'malformed_request';
    return new ApiError(code).problem;
  }
  if (isDatabaseUnavailable(error)) {
    log.warn({ err: error }, 'database unavailable');
    return new ApiError('unavailable', { retryAfterSeconds: 2 }).problem;
  }
  log.error({ err: error }, 'request failed');
  return new ApiError('internal_error').problem;
}

export function answerErrors(log: Log): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const problem = problemOf(error, log);
    const page = errorPageFor(request, problem);
    // Cutting the connection is the only way left to say that a streamed answer is incomplete.
    if (response.headersSent) response.destroy();
    else if (page) response.status(problem.status).type('html').send(page);
    else sendProblem(response, problem);
  };
}
