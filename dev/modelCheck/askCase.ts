import { readFile } from 'node:fs/promises';
import type { CautionReason, Step } from '../../contract/guide';
import { ApiError } from '../../server/src/apiError';
import type { Size } from '../../server/src/guide/boxes';
import { relayQuestion } from '../../server/src/guide/relay';
import type { VisionModel } from '../../server/src/guide/visionModel';
import { DEFAULT_LIMITS } from '../../server/src/serverLimits';
import type { Case } from './cases';

export interface Outcome {
  case: Case;
  step?: Step;
  caution: CautionReason | null;
  /** Why there was no answer. */
  failure?: string;
  /** What the model saw and wrote, to be read again in another convention. */
  exchange?: { image: Size; reply: string };
}

function describe(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return String(error);
  }
  return `${error.code}: ${error.cause ?? error.message}`;
}

export async function askCase(
  model: VisionModel,
  asked: Case,
): Promise<Outcome> {
  let exchange: Outcome['exchange'];
  const recordingModel: VisionModel = {
    ...model,
    async read(image, question, signal) {
      const reply = await model.read(image, question, signal);
      exchange = { image: { width: image.width, height: image.height }, reply };
      return reply;
    },
  };

  const { goal, language, platform } = asked;
  const upload = await readFile(asked.image);
  try {
    const { steps, caution } = await relayQuestion(
      recordingModel,
      upload,
      { goal, language, platform, previous: null },
      AbortSignal.timeout(DEFAULT_LIMITS.askTimeoutMs),
    );
    return { case: asked, step: steps[0], caution: caution.reason, exchange };
  } catch (error) {
    const caution = error instanceof ApiError ? error.caution?.reason : null;
    return {
      case: asked,
      caution: caution ?? null,
      failure: describe(error),
      exchange,
    };
  }
}
