import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { ERROR_RESPONSES } from '../apiError';
import type { Db } from '../db/database';

const healthSchema = z.object({ status: z.literal('ok') });

export const healthRoute: FastifyPluginAsyncZod<{ db: Db }> = async (
  app,
  { db },
) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether this process can reach PostgreSQL',
        security: [],
        response: { 200: healthSchema, ...ERROR_RESPONSES },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' } as const;
    },
  );
};
