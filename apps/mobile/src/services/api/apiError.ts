import type { ErrorResponse } from './generatedApi';

/** The server answered with one of its documented errors. */
export interface ServerError extends ErrorResponse {
  status: number;
}

/** The request has no JSON error response. `unexpected` also covers a proxy's error page. */
export interface TransportError extends Partial<
  Record<Exclude<keyof ErrorResponse, 'code'>, never>
> {
  code: 'offline' | 'timeout' | 'network' | 'body_too_large' | 'unexpected';
  status: number | null;
}

export type ApiError = ServerError | TransportError;

/** Narrows a hook's `error`, or a value thrown by `unwrap()`. */
export function toApiError(error: unknown): ApiError {
  const isApiError =
    typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
  return isApiError ? (error as ApiError) : { code: 'unexpected', status: null };
}
