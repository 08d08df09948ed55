import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';

/** An `onRequest` hook that counts by address, unless given another key. */
export function burstLimit(
  app: FastifyInstance,
  perMinute: number,
  keyGenerator?: (request: FastifyRequest) => string,
) {
  // The plugin's own hook runs once a request, and an ask has two limits.
  const check = app.createRateLimit({
    max: perMinute,
    timeWindow: 60_000,
    ...(keyGenerator && { keyGenerator }),
  });
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const limit = await check(request);
    if (!limit.isAllowed && limit.isExceeded) {
      reply.header('retry-after', limit.ttlInSeconds);
      throw new ApiError('too_fast', 'Too many requests. Wait a minute.');
    }
  };
}
