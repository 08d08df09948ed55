import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createEntitlements } from '../../server/src/billing/entitlements';
import type { Db } from '../../server/src/db/database';
import { identifyInstall } from '../../server/src/http/auth';
import {
  addTodaysUsage,
  readTodaysUsage,
} from '../../server/src/usage/usageRepository';
import type { StandInBilling } from '../billing/standInBilling';
import {
  nextAnswerSchema,
  planChangeSchema,
  usageChangeSchema,
  type DevState,
} from './devContract';
import type { ScriptedAnswers } from './scriptedAnswers';

interface Options {
  db: Db;
  billing: StandInBilling;
  answers: ScriptedAnswers;
  model: DevState['model'];
}

/** Each route acts on the calling install alone, and replies with its state. */
export const devRoutes: FastifyPluginAsyncZod<Options> = async (
  app,
  { db, billing, answers, model: { name, isStandIn } },
) => {
  const entitlements = createEntitlements(db, billing.provider);
  const stateOf = async (installHash: string): Promise<DevState> => ({
    model: { name, isStandIn },
    status: (await entitlements.of(installHash)).status,
    count: (await readTodaysUsage(db, installHash)).count,
    ...answers.scriptOf(installHash),
  });

  app.addHook('onRequest', identifyInstall);

  app.get('/dev/state', ({ installHash }) => stateOf(installHash));

  app.put(
    '/dev/entitlement',
    { schema: { body: planChangeSchema } },
    async ({ installHash, body }) => {
      await billing.setPlanState(db, installHash, body.status);
      return stateOf(installHash);
    },
  );

  app.put(
    '/dev/usage',
    { schema: { body: usageChangeSchema } },
    async ({ installHash, body: { count } }) => {
      await db
        .deleteFrom('usage')
        .where('install_hash', '=', installHash)
        .execute();
      await addTodaysUsage(db, installHash, { count, attempts: count });
      return stateOf(installHash);
    },
  );

  app.put(
    '/dev/next-answer',
    { schema: { body: nextAnswerSchema } },
    ({ installHash, body }) => {
      answers.scriptOf(installHash).nextAnswer = body;
      return stateOf(installHash);
    },
  );
};
