import { request } from 'undici';
import { z, type ZodType } from 'zod';
import { planSchema } from '../../../contract/billing';
import { ApiError } from '../apiError';
import {
  accountSchema,
  hostedPageSchema,
  type BillingProvider,
} from './billingProvider';

const plansReplySchema = z.object({ plans: z.array(planSchema).min(1) });
const newPageReplySchema = z.object({ page: hostedPageSchema });
// "None" must be said in so many words: a 404 may be a misrouted proxy's.
const pageReplySchema = z.object({ page: hostedPageSchema.nullable() });
const accountReplySchema = z.object({ account: accountSchema.nullable() });

/** The log keeps an error's class and `statusCode`, but not its message. */
class BillingStatusError extends Error {
  constructor(readonly statusCode: number) {
    super(`The billing service answered ${statusCode}`);
  }
}

interface HttpBillingOptions {
  url: string;
  apiKey: string;
  timeoutMs?: number;
}

export function createHttpBillingProvider({
  url,
  apiKey,
  timeoutMs = 5_000,
}: HttpBillingOptions): BillingProvider {
  const baseUrl = url.replace(/\/+$/, '');
  const headers = {
    authorization: `Bearer ${apiKey}`,
    'content-type': 'application/json',
  };

  async function call<Reply>(
    schema: ZodType<Reply>,
    path: string,
    body?: object,
  ) {
    try {
      const response = await request(baseUrl + path, {
        method: body ? 'POST' : 'GET',
        headers,
        body: body && JSON.stringify(body),
        signal: AbortSignal.timeout(timeoutMs),
      });
      // Read even a failure to its end, so that the connection is used again.
      const text = await response.body.text();
      if (response.statusCode >= 300) {
        throw new BillingStatusError(response.statusCode);
      }
      return schema.parse(JSON.parse(text));
    } catch (cause) {
      throw new ApiError(
        'unavailable',
        "Plans can't be checked right now. Try again.",
        { cause },
      );
    }
  }

  return {
    async listPlans() {
      return (await call(plansReplySchema, '/plans')).plans;
    },
    async createPage(order) {
      return (await call(newPageReplySchema, '/pages', order)).page;
    },
    async findPage(id) {
      const path = `/page?${new URLSearchParams({ id })}`;
      return (await call(pageReplySchema, path)).page;
    },
    async findAccount(code) {
      const path = `/account?${new URLSearchParams({ code })}`;
      return (await call(accountReplySchema, path)).account;
    },
  };
}
