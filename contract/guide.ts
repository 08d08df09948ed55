import { z } from 'zod';
import { LIMITS } from './limits';
import { tidySpaces } from './text';

export const languageSchema = z.enum(['en', 'ja']);
export const platformSchema = z.enum(['ios', 'android']);

export const cautionReasonSchema = z.enum([
  'money',
  'pin',
  'fake_warning',
  'other',
]);

export const cautionSchema = z.object({
  flag: z.boolean(),
  reason: cautionReasonSchema.nullable(),
  text: z.string().max(LIMITS.cautionCharacters).nullable(),
});

export const stepActionSchema = z.enum([
  'tap',
  'hold',
  'type',
  'swipe_up',
  'swipe_down',
  'swipe_left',
  'swipe_right',
]);

export const stepSchema = z.object({
  index: z.int().min(1).max(LIMITS.steps),
  text: z.string().min(1).max(LIMITS.stepCharacters),
  action: stepActionSchema,
  x: z.number().min(0).max(1).describe("Fraction of the image's width"),
  y: z.number().min(0).max(1).describe("Fraction of the image's height"),
  radius: z.number().min(0).max(0.5).describe("Fraction of the image's width"),
  arrowFrom: z.enum(['top', 'bottom', 'left', 'right']),
});

const summarySchema = z.string().min(1).max(LIMITS.summaryCharacters);

export const answerSchema = z.object({
  summary: summarySchema,
  caution: cautionSchema,
  steps: z.array(stepSchema).max(LIMITS.steps),
  sensitive: z.boolean().describe('A password or card number is visible'),
  goalReached: z.boolean(),
});

export const goalTextSchema = z
  .string()
  .overwrite(tidySpaces)
  .max(LIMITS.goalCharacters);

/** Only the words of the last guide matter: its circles were on another screen. */
export const previousGuideSchema = z.object({
  summary: summarySchema,
  steps: z.array(stepSchema.pick({ text: true })).max(LIMITS.steps),
});

export type Language = z.infer<typeof languageSchema>;
export type PhonePlatform = z.infer<typeof platformSchema>;
export type CautionReason = z.infer<typeof cautionReasonSchema>;
export type Caution = z.infer<typeof cautionSchema>;
export type StepAction = z.infer<typeof stepActionSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type PreviousGuide = z.infer<typeof previousGuideSchema>;

/** What `POST /v1/guide` takes beside the image. */
export interface Question {
  goal: string | null;
  previous: PreviousGuide | null;
  language: Language;
  platform: PhonePlatform | null;
}
