import axios, { type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import {
  billingPageResultSchema,
  billingPageSchema,
  entitlementSchema,
  planOfferSchema,
  type BillingPageRequest,
} from '../../contract/billing';
import { answerSchema } from '../../contract/guide';
import { usageSchema } from '../../contract/usage';
import { ApiError, toApiError } from './apiError';

const QUICK_CALL_TIMEOUT_MS = 15_000;

export function createApi(baseURL: string, installId: string) {
  const http = axios.create({
    baseURL,
    timeout: QUICK_CALL_TIMEOUT_MS,
    headers: { Authorization: `Install ${installId}` },
  });

  async function call<Body>(schema: ZodType<Body>, config: AxiosRequestConfig) {
    const response = await http.request<unknown>(config).catch(error => {
      throw toApiError(error);
    });
    const body = schema.safeParse(response.data);
    if (!body.success) {
      throw new ApiError('unreadable_answer');
    }
    return body.data;
  }

  return {
    /** The caller owns the deadline, because iOS times only idle gaps. */
    askForGuide: (form: FormData, signal: AbortSignal) =>
      call(answerSchema, {
        method: 'POST',
        url: '/v1/guide',
        data: form,
        timeout: 0,
        signal,
      }),
    getUsage: () => call(usageSchema, { url: '/v1/usage' }),
    getEntitlement: () => call(entitlementSchema, { url: '/v1/entitlement' }),
    getPlans: () => call(planOfferSchema, { url: '/v1/plans' }),
    createBillingPage: (request: BillingPageRequest) =>
      call(billingPageSchema, {
        method: 'POST',
        url: '/v1/billing/pages',
        data: request,
      }),
    settleBillingPage: (id: string) =>
      call(billingPageResultSchema, {
        method: 'POST',
        url: '/v1/billing/results',
        data: { id },
      }),
  };
}

export type Api = ReturnType<typeof createApi>;
