import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { LIMITS } from '../../../contract/limits';
import { usageSchema } from '../../../contract/usage';
import { ERROR_RESPONSES } from '../apiError';
import type { Db } from '../db/database';
import { readTodaysUsage } from './usageRepository';

export const usageRoutes: FastifyPluginAsyncZod<{ db: Db }> = async (
  app,
  { db },
) => {
  app.get(
    '/v1/usage',
    {
      schema: {
        summary: 'Answers given to this install today, in Japan time',
        response: { 200: usageSchema, ...ERROR_RESPONSES },
      },
    },
    async request => {
      const { count } = await readTodaysUsage(db, request.installHash);
      return { count, limit: LIMITS.asksPerDay };
    },
  );
};
