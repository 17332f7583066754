import type { ErrorBody, ErrorCode } from '../endpoints/api.schemas';

/** `network` means that the request got no answer from the Dunlin server. */
export type ApiErrorCode = ErrorCode | 'network';

const GATEWAY_STATUSES = [502, 503, 504];

interface ApiErrorDetails {
  message?: string;
  status?: number;
  fields?: ErrorBody['fields'];
}

/** Every failed API request rejects with this error. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number | undefined;
  readonly fields: Partial<Record<string, ErrorCode>>;

  constructor(code: ApiErrorCode, { message = code, status, fields = {} }: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** Converts a failed HTTP response, whose `body` may come from a proxy instead of the server. */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) {
    return new ApiError(body.code, { message: body.message, status, fields: body.fields });
  }
  const code = GATEWAY_STATUSES.includes(status) ? 'network' : 'internal';
  return new ApiError(code, { message: `HTTP status ${status} without an error body`, status });
}

/** Returns the code for `fieldName` when the error has one, else the error's own. */
export function getErrorCode(error: unknown, fieldName = ''): ApiErrorCode {
  return error instanceof ApiError ? (error.fields[fieldName] ?? error.code) : 'internal';
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network');
}

/** Reports whether repeating the same request may succeed. */
export function isTemporaryError(error: unknown): boolean {
  return isConnectionError(error) || (error instanceof ApiError && (error.status ?? 0) >= 500);
}
