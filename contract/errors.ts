import { z } from 'zod';
import { cautionSchema } from './guide';

export const ERROR_STATUS = {
  bad_request: 400,
  unknown_install: 401,
  plan_required: 402,
  not_found: 404,
  already_subscribed: 409,
  image_too_large: 413,
  not_an_image: 415,
  daily_limit: 429,
  too_fast: 429,
  unreadable_answer: 502,
  unavailable: 503,
  timed_out: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    /** On `unreadable_answer`, when the model's caution was valid. */
    caution: cautionSchema.optional(),
  }),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
