import type { Question } from '../../contract/guide';
import { plainForm } from '../../contract/text';
import type { ModelReply } from '../../server/src/guide/modelReply';
import type {
  FittedImage,
  VisionModel,
} from '../../server/src/guide/visionModel';
import type { Sample } from '../samples/catalog';
import { cannedGuidance, type Guidance } from './cannedGuidance';
import { readGuidance } from './readGuidance';
import { recogniseSample } from './recogniseSample';
import { spotRisk, type Risk } from './spotRisk';
import { createTextReader, joinWords } from './textReader';
import { WORDING } from './wording';

const inPixels = (box: number[], { width, height }: FittedImage) =>
  box.map((edge, index) => Math.round(edge * (index % 2 ? height : width)));

/** Canned guides for the sample screens; any other picture is really read. */
export function createStandInModel(): VisionModel & { close(): Promise<void> } {
  const reader = createTextReader();

  async function study(
    jpeg: Buffer,
    sample: Sample | undefined,
    question: Question,
  ): Promise<[Risk, Guidance]> {
    const goal = plainForm(question.goal ?? '');
    const canned = sample && cannedGuidance(sample, goal, question.language);
    if (canned) {
      return [sample, canned];
    }
    const labels = await reader.read(jpeg);
    const risk = sample ?? spotRisk(joinWords(labels));
    const screen = { labels, caution: risk.caution };
    return [risk, readGuidance(screen, goal, question.language)];
  }

  return {
    coordinates: 'pixels',
    async read(image, question, signal) {
      const sample = await recogniseSample(image.jpeg);
      const [risk, guidance] = await study(image.jpeg, sample, question);
      signal.throwIfAborted();
      const warning = sample?.targets.warning;
      return JSON.stringify({
        caution: {
          reason: risk.caution,
          text:
            risk.caution && WORDING[question.language].caution[risk.caution],
          region: warning ? inPixels(warning.box, image) : null,
        },
        sensitive: risk.sensitive,
        ...guidance,
        steps: guidance.steps.map(step => ({
          ...step,
          box: inPixels(step.box, image),
        })),
      } satisfies ModelReply);
    },
    close: reader.close,
  };
}
