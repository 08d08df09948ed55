import { finished, PassThrough } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';

/**
 * An `onSend` hook for refusals that come before the upload has ended. Closing
 * then would reset the connection, and the client would see a network failure.
 * So the whole reply goes out at once, but ends only when the rest of the
 * upload has been thrown away. The server's `requestTimeout` bounds the wait.
 */
export async function lingerForUpload(
  request: FastifyRequest,
  reply: FastifyReply,
  payload: unknown,
) {
  if (request.raw.complete !== false || typeof payload !== 'string') {
    return payload;
  }
  const body = new PassThrough();
  body.write(payload);
  finished(request.raw.unpipe().resume(), () => body.end());
  reply.header('content-length', Buffer.byteLength(payload));
  return body;
}
