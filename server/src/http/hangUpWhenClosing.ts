import type { FastifyInstance } from 'fastify';

/**
 * Closing ends only the connections that are idle at that moment. The others
 * would be kept alive after their answer, and keep the process waiting.
 */
export function hangUpWhenClosing(app: FastifyInstance) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}
