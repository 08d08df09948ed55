import { isAxiosError } from 'axios';
import { errorBodySchema, type ErrorCode } from '../../contract/errors';
import type { Caution } from '../../contract/guide';

export type ApiFailure = ErrorCode | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiFailure,
    readonly caution?: Caution,
  ) {
    super(kind);
  }
}

/** Axios errors hold the install id and the picture, so none leaves this file. */
export function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) {
    return new ApiError('unreachable');
  }
  const body = errorBodySchema.safeParse(response.data);
  return body.success
    ? new ApiError(body.data.error.code, body.data.error.caution)
    : new ApiError('unavailable');
}

/** The server will not serve this install, as opposed to being unable to. */
export const isRefusal = (kind: string) =>
  kind === 'plan_required' || kind === 'unknown_install';
