import type { FastifyInstance } from 'fastify';
import { AsyncLocalStorage } from 'node:async_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '../../contract/limits';
import { ApiError } from '../../server/src/apiError';
import type { VisionModel } from '../../server/src/guide/visionModel';
import { cannedReply } from './cannedReply';
import type { DevState, NextAnswer } from './devContract';

const NORMAL: NextAnswer = { kind: 'normal', times: 'always' };
const CUT_OFF_JSON = '{"summary": "This is the settings scr';
const LONGER_THAN_ANY_DEADLINE_MS = 3_600_000;

type Script = Pick<DevState, 'nextAnswer' | 'modelCalls'>;

/** Uses the next answer up, so call it only where that answer is given. */
function take(script: Script) {
  const answer = script.nextAnswer;
  if (answer.times !== 'always') {
    script.nextAnswer =
      answer.times > 1 ? { ...answer, times: answer.times - 1 } : NORMAL;
  }
  return answer;
}

/** Lets each install choose how its next asks end, from outside the server's code. */
export function createScriptedAnswers(realModel: VisionModel) {
  const scripts = new Map<string, Script>();
  // A model is never told who is asking, so the script travels beside the call.
  const asker = new AsyncLocalStorage<Script>();

  function scriptOf(installHash: string) {
    const script = scripts.get(installHash) ?? {
      nextAnswer: NORMAL,
      modelCalls: { started: 0, aborted: 0 },
    };
    scripts.set(installHash, script);
    return script;
  }

  async function play(
    answer: NextAnswer,
    ...[image, question, signal]: Parameters<VisionModel['read']>
  ) {
    switch (answer.kind) {
      case 'canned':
        return JSON.stringify(
          cannedReply(image, question.language, realModel.coordinates),
        );
      case 'model_text':
        return answer.text;
      case 'malformed_model':
        return CUT_OFF_JSON;
      case 'hang':
        return sleep(LONGER_THAN_ANY_DEADLINE_MS, '', { signal });
      case 'delayed':
        await sleep(answer.ms, undefined, { signal });
    }
    return realModel.read(image, question, signal);
  }

  const model: VisionModel = {
    ...realModel,
    read(image, question, signal) {
      const script = asker.getStore()!;
      script.modelCalls.started += 1;
      return play(take(script), image, question, signal).finally(() => {
        script.modelCalls.aborted += Number(signal.aborted);
      });
    },
  };

  function interceptAsks(app: FastifyInstance) {
    app.addHook('preHandler', (request, reply, proceed) => {
      if (request.routeOptions.url !== '/v1/guide') {
        return proceed();
      }
      const script = scriptOf(request.installHash);
      switch (script.nextAnswer.kind) {
        case 'malformed_body':
          take(script);
          reply.type('application/json').send(CUT_OFF_JSON);
          return;
        case 'daily_limit':
          take(script);
          return proceed(
            new ApiError(
              'daily_limit',
              `You've used today's ${LIMITS.asksPerDay} questions. Try again tomorrow.`,
            ),
          );
        case 'server_error':
          take(script);
          return proceed(new ApiError('unavailable', 'A scripted failure.'));
        default:
          return asker.run(script, proceed);
      }
    });
  }

  return { model, interceptAsks, scriptOf };
}

export type ScriptedAnswers = ReturnType<typeof createScriptedAnswers>;
