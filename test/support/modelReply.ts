import type { ModelReply } from '../../server/src/guide/modelReply';

type ModelStep = ModelReply['steps'][number];

export const modelStep = (changes: Partial<ModelStep> = {}): ModelStep => ({
  text: 'Tap "Display" in the middle of the screen.',
  action: 'tap',
  box: [40, 380, 160, 420],
  changesScreen: false,
  ...changes,
});

export const modelReply = (changes: Partial<ModelReply> = {}): ModelReply => ({
  caution: { reason: null, text: null, region: null },
  sensitive: false,
  summary: 'This is the Settings screen.',
  goalReached: false,
  steps: [modelStep()],
  ...changes,
});

/** What an OpenAI-compatible endpoint sends back. */
export const chatCompletion = (content: unknown, finishReason = 'stop') => ({
  choices: [
    {
      message: {
        role: 'assistant',
        content:
          typeof content === 'string' ? content : JSON.stringify(content),
      },
      finish_reason: finishReason,
    },
  ],
});
