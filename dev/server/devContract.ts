import { z } from 'zod';
import { entitlementSchema } from '../../contract/billing';
import { LIMITS } from '../../contract/limits';

/** While the browser sends this, the preview's proxy drops its API calls. */
export const OFFLINE_COOKIE = 'preview-offline=1';

export const planChangeSchema = entitlementSchema.pick({ status: true });

export const usageChangeSchema = z.object({
  count: z.int().min(0).max(LIMITS.asksPerDay),
});

export const nextAnswerSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.enum([
        'normal',
        'canned',
        'malformed_model',
        'malformed_body',
        'daily_limit',
        'server_error',
        'hang',
      ]),
    }),
    z.object({
      kind: z.literal('delayed'),
      ms: z.int().min(0).max(600_000).default(35_000),
    }),
    z.object({ kind: z.literal('model_text'), text: z.string() }),
  ])
  .and(z.object({ times: z.int().min(1).or(z.literal('always')).default(1) }));

export type PlanStatus = z.infer<typeof planChangeSchema>['status'];
export type NextAnswer = z.output<typeof nextAnswerSchema>;
export type NextAnswerInput = z.input<typeof nextAnswerSchema>;

/** What `GET /dev/state` says about the calling install. */
export interface DevState {
  model: { name: string; isStandIn: boolean };
  status: PlanStatus;
  count: number;
  nextAnswer: NextAnswer;
  modelCalls: { started: number; aborted: number };
}
