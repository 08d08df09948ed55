import { z } from 'zod';
import {
  cautionReasonSchema,
  stepActionSchema,
  type Caution,
} from '../../../contract/guide';
import { LIMITS } from '../../../contract/limits';
import { tidySpaces } from '../../../contract/text';
import { ApiError } from '../apiError';
import { jsonText } from './jsonText';
import { scrubText } from './scrubText';

// modelReply.ts is what the model is asked for. These schemas are what is
// accepted, since some endpoints ignore the request's schema.

const words = (maxCharacters: number) =>
  z.string().overwrite(tidySpaces).min(1).max(maxCharacters);

const boxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

const NO_REASON = ['', 'none', 'null'];

/** A reason that we don't know is still a reason. */
const reasonSchema = z
  .string()
  .transform(reason => reason.trim().toLowerCase().replace(/[ -]/g, '_'))
  .transform(reason => (NO_REASON.includes(reason) ? null : reason))
  .pipe(cautionReasonSchema.nullable().catch('other'));

/** Only the reason must be sound: a flaw in the rest never costs the warning. */
const writtenCautionSchema = z.object({
  reason: reasonSchema.nullable(),
  text: words(LIMITS.cautionCharacters).nullable().catch(null),
  region: boxSchema.nullable().catch(null),
});

export const writtenStepSchema = z.object({
  text: words(LIMITS.stepCharacters),
  action: stepActionSchema.nullish().transform(action => action ?? 'tap'),
  box: boxSchema,
  changesScreen: z.boolean().nullish(),
});

const writtenReplySchema = z.object({
  caution: writtenCautionSchema.nullable(),
  sensitive: z.boolean(),
  summary: words(LIMITS.summaryCharacters),
  goalReached: z.boolean().nullish(),
  // Checked one by one, because those on a later screen are never used.
  steps: z.array(z.unknown()),
});

export type WrittenReply = z.infer<typeof writtenReplySchema>;

const replyText = jsonText.pipe(writtenReplySchema);
const cautionText = jsonText.pipe(writtenCautionSchema);

const CAUTION_OBJECT = /"caution"\s*:\s*(\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\})/;

const afterThinking = (reply: string) => reply.split('</think>').at(-1) ?? '';

/** Finds the JSON within a code fence or a sentence too. */
export function parseReply(reply: string): WrittenReply | undefined {
  const text = afterThinking(reply);
  const json = text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
  return replyText.safeParse(json).data;
}

export function toCaution(written: WrittenReply['caution']): Caution {
  if (!written?.reason) {
    return { flag: false, reason: null, text: null };
  }
  const text = written.text && scrubText(written.text, { flagged: true });
  return { flag: true, reason: written.reason, text };
}

/** Carries the reply's caution if that much is whole, even in broken JSON. */
export function unreadableAnswer(reply: string) {
  const json = afterThinking(reply).match(CAUTION_OBJECT)?.[1];
  const written = cautionText.safeParse(json).data;
  return new ApiError(
    'unreadable_answer',
    "Couldn't read that screen. Try another screenshot.",
    { caution: written?.reason ? toCaution(written) : undefined },
  );
}
