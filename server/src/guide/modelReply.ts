import { z } from 'zod';
import { cautionReasonSchema, stepActionSchema } from '../../../contract/guide';

// Some endpoints reject a schema with bounds, so the relay checks those itself.
const boxSchema = z.array(z.number()).describe('Exactly four numbers');

/** Caution comes first, so that the model settles it before it writes steps. */
export const modelReplySchema = z.object({
  caution: z.object({
    reason: cautionReasonSchema.nullable(),
    text: z.string().nullable(),
    region: boxSchema.nullable(),
  }),
  sensitive: z.boolean(),
  summary: z.string(),
  goalReached: z.boolean(),
  steps: z.array(
    z.object({
      text: z.string(),
      action: stepActionSchema,
      box: boxSchema,
      changesScreen: z.boolean(),
    }),
  ),
});

export type ModelReply = z.infer<typeof modelReplySchema>;
