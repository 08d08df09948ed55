import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { generateText, Output, RetryError } from 'ai';
import { ApiError } from '../apiError';
import type { ModelSettings } from '../config';
import { modelReplySchema } from './modelReply';
import { unreadableAnswer } from './parseReply';
import { createPictureCarrier } from './pictureCarrier';
import { INSTRUCTIONS, questionText } from './prompt';
import type { VisionModel } from './visionModel';

/** Far more than an answer needs, because a model's thinking counts too. */
const MAX_OUTPUT_TOKENS = 4096;

/** Sends the schema but keeps the text, which the relay reads more forgivingly. */
const structuredText = {
  ...Output.text(),
  responseFormat: Output.object({ name: 'guide', schema: modelReplySchema })
    .responseFormat,
};

export function createOpenAiCompatibleModel(
  settings: ModelSettings,
): VisionModel {
  const coordinates = settings.MODEL_COORDINATES;
  const carrier = createPictureCarrier();
  const model = createOpenAICompatible({
    name: 'vision',
    baseURL: settings.MODEL_BASE_URL,
    apiKey: settings.MODEL_API_KEY,
    supportsStructuredOutputs: true,
    fetch: carrier.fetch,
  }).chatModel(settings.MODEL_NAME);

  const complete = (jpeg: Buffer, text: string, abortSignal: AbortSignal) =>
    carrier.withTicket(jpeg, ticket =>
      generateText({
        model,
        system: INSTRUCTIONS,
        messages: [
          {
            role: 'user',
            content: [
              { type: 'file', data: ticket, mediaType: 'image/jpeg' },
              { type: 'text', text },
            ],
          },
        ],
        output: structuredText,
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        maxRetries: 1,
        abortSignal,
      }),
    );

  return {
    coordinates,
    pixelBudget: settings.MODEL_MAX_PIXELS,
    async read(image, question, signal) {
      const words = questionText(question, coordinates, image);
      const reply = await complete(image.jpeg, words, signal).catch(
        (cause: unknown) => {
          signal.throwIfAborted();
          // Whatever the status: the app would read a 429 as its own limit.
          throw new ApiError(
            'unavailable',
            'The AI model is unavailable. Try again.',
            { cause: RetryError.isInstance(cause) ? cause.lastError : cause },
          );
        },
      );
      if (reply.finishReason !== 'stop') {
        throw unreadableAnswer(reply.text);
      }
      return reply.text;
    },
  };
}
