import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { mayAsk } from '../../../contract/billing';
import { answerSchema } from '../../../contract/guide';
import { ApiError, ERROR_RESPONSES } from '../apiError';
import type { Entitlements } from '../billing/entitlements';
import type { Db } from '../db/database';
import { burstLimit } from '../http/burstLimit';
import type { ServerLimits } from '../serverLimits';
import {
  checkDailyLimit,
  countAnswer,
  countFailedAttempt,
} from '../usage/dailyLimit';
import { readTodaysUsage } from '../usage/usageRepository';
import { askFormSchema, readAskForm } from './askForm';
import { askSignal, untilAborted } from './askSignal';
import { relayQuestion } from './relay';
import type { VisionModel } from './visionModel';

export const guideRoutes: FastifyPluginAsyncZod<{
  db: Db;
  model: VisionModel;
  entitlements: Entitlements;
  limits: ServerLimits;
}> = async (app, { db, model, entitlements, limits }) => {
  let asksInFlight = 0;

  async function admit(installHash: string) {
    const [entitlement, usage] = await Promise.all([
      entitlements.of(installHash),
      readTodaysUsage(db, installHash),
    ]);
    if (!mayAsk(entitlement)) {
      throw new ApiError('plan_required', 'Asking needs a plan or a trial.');
    }
    checkDailyLimit(usage);
  }

  async function ask(request: FastifyRequest, signal: AbortSignal) {
    const { installHash, log } = request;
    await admit(installHash);
    const { image, question } = await untilAborted(signal, () =>
      readAskForm(request),
    );
    const answer = await relayQuestion(model, image, question, signal).catch(
      async (failure: unknown) => {
        // The failure may carry a caution, so a database error must not replace it.
        await countFailedAttempt(db, installHash).catch((err: unknown) =>
          log.error({ err }, 'attempt not counted'),
        );
        throw failure;
      },
    );
    await countAnswer(db, installHash);
    return answer;
  }

  await app.register(multipart);
  app.post(
    '/v1/guide',
    {
      onRequest: burstLimit(
        app,
        limits.asksPerMinute,
        request => request.installHash,
      ),
      schema: {
        summary: 'Where to tap on a screenshot',
        consumes: ['multipart/form-data'],
        body: askFormSchema,
        response: { 200: answerSchema, ...ERROR_RESPONSES },
      },
      // The body is read and checked in the handler, once the ask is admitted.
      validatorCompiler: () => () => true,
    },
    async (request, reply) => {
      if (asksInFlight >= limits.maxAsksInFlight) {
        throw new ApiError('unavailable', 'The service is busy. Try again.');
      }
      asksInFlight += 1;
      try {
        return await ask(request, askSignal(reply, limits.askTimeoutMs));
      } finally {
        asksInFlight -= 1;
      }
    },
  );
};
