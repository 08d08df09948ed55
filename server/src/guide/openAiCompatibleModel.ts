import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { generateText, Output, RetryError } from 'ai';
import { ApiError } from '../apiError';
import type { ModelSettings } from '../config';
import { modelReplySchema } from './modelReply';
import { unreadableAnswer } from './parseReply';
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
  const model = createOpenAICompatible({
    name: 'vision',
    baseURL: settings.MODEL_BASE_URL,
    apiKey: settings.MODEL_API_KEY,
    supportsStructuredOutputs: true,
  }).chatModel(settings.MODEL_NAME);

  return {
    coordinates,
    pixelBudget: settings.MODEL_MAX_PIXELS,
    async read(image, question, signal) {
      const { text, finishReason } = await generateText({
        model,
        system: INSTRUCTIONS,
        messages: [
          {
            role: 'user',
            content: [
              {
                type: 'image',
                // Given bytes, the library would encode them one at a time.
                image: image.jpeg.toString('base64'),
                mediaType: 'image/jpeg',
              },
              {
                type: 'text',
                text: questionText(question, coordinates, image),
              },
            ],
          },
        ],
        output: structuredText,
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        maxRetries: 1,
        abortSignal: signal,
      }).catch((cause: unknown) => {
        signal.throwIfAborted();
        // Whatever the status: the app would read a 429 as its own limit.
        throw new ApiError(
          'unavailable',
          'The AI model is unavailable. Try again.',
          { cause: RetryError.isInstance(cause) ? cause.lastError : cause },
        );
      });
      if (finishReason !== 'stop') {
        throw unreadableAnswer(text);
      }
      return text;
    },
  };
}
