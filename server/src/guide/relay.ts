import type { Answer, Question } from '../../../contract/guide';
import { fitImage } from './fitImage';
import { toAnswer } from './toAnswer';
import type { VisionModel } from './visionModel';

export async function relayQuestion(
  model: VisionModel,
  upload: Buffer,
  question: Question,
  signal: AbortSignal,
): Promise<Answer> {
  const { coordinates, pixelBudget } = model;
  const image = await fitImage(upload, pixelBudget);
  const reply = await model.read(image, question, signal);
  signal.throwIfAborted();
  return toAnswer(reply, { image, coordinates, language: question.language });
}
