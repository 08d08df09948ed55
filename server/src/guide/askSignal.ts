import { finished } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../apiError';

/**
 * Aborts at the deadline, or when the client leaves. Fastify's `request.signal`
 * will not do: it also aborts as soon as an upload has been read.
 */
export function askSignal(reply: FastifyReply, timeoutMs: number) {
  const controller = new AbortController();
  const deadline = setTimeout(() => {
    const message = reply.request.raw.complete
      ? 'The AI model took too long. Try again.'
      : 'The picture took too long to arrive. Try again.';
    controller.abort(new ApiError('timed_out', message));
  }, timeoutMs);
  finished(reply.raw, clientLeft => {
    clearTimeout(deadline);
    if (clientLeft) {
      controller.abort();
    }
  });
  return controller.signal;
}

/** For work that takes no signal of its own. */
export const untilAborted = <Result>(
  signal: AbortSignal,
  work: () => Promise<Result>,
) =>
  new Promise<Result>((resolve, reject) => {
    signal.throwIfAborted();
    const onAbort = () => reject(signal.reason);
    signal.addEventListener('abort', onAbort);
    work()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', onAbort));
  });
