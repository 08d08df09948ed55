import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  return error.statusCode && error.statusCode < 500
    ? new ApiError('bad_request', error.message)
    : new ApiError('unavailable', 'The service is unavailable. Try again.');
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const failure = toApiError(error);
  if (reply.raw.destroyed) {
    request.log.info('client left');
  } else if (failure.statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  } else {
    request.log.info({ code: failure.code }, 'request refused');
  }
  reply.code(failure.statusCode).send(failure.toBody());
}

export async function refuseUnknownRoute() {
  throw new ApiError('not_found', 'There is no such route.');
}
