import {
  ERROR_STATUS,
  errorBodySchema,
  type ErrorBody,
  type ErrorCode,
} from '../../contract/errors';
import type { Caution } from '../../contract/guide';

/** The one error whose message reaches the client. */
export class ApiError extends Error {
  readonly caution?: Caution;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ErrorOptions & { caution?: Caution } = {},
  ) {
    super(message, options);
    this.caution = options.caution;
  }

  get statusCode() {
    return ERROR_STATUS[this.code];
  }

  toBody(): ErrorBody {
    const { code, message, caution } = this;
    return { error: { code, message, caution } };
  }
}

const errorResponse = errorBodySchema.meta({ id: 'Error' });

/** Spread into a route's `schema.response`. */
export const ERROR_RESPONSES = { '4xx': errorResponse, '5xx': errorResponse };
