import type { FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';
import { ApiError } from '../apiError';

export interface LogOptions {
  level: LogLevel;
  /** Standard output, unless given. */
  stream?: { write(line: string): void };
}

type LoggedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  statusCode?: unknown;
  cause?: LoggedError;
};

/**
 * Errors quote their input: the model client's hold the goal, and a parser's
 * message holds the answer. So only their kind and place are logged, and no
 * message but our own.
 */
function describeError(thrown: unknown): LoggedError {
  const error: Partial<Error & LoggedError> = Object(thrown);
  const heading = String(error.message).split('\n').length;
  return {
    type: error.constructor.name,
    message: thrown instanceof ApiError ? thrown.message : '[withheld]',
    stack: error.stack?.split('\n').slice(heading).join('\n') ?? '',
    code: error.code,
    statusCode: error.statusCode,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** The route's pattern stands for the URL, which is the client's own text. */
const describeRequest = (request: FastifyRequest) => ({
  method: request.method,
  url: request.routeOptions.url,
});

export const privateLogger = (
  options: LogOptions,
): FastifyServerOptions['logger'] => ({
  ...options,
  serializers: { err: describeError, req: describeRequest },
  // At `trace`, the multipart plugin logs the headers, install id included.
  redact: ['busboyOptions'],
});
