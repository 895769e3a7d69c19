import axios, { AxiosError, HttpStatusCode, isAxiosError, type AxiosRequestConfig } from 'axios';

import type { ApiError } from './apiError';
import type { ErrorResponse } from './generatedApi';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest extends Pick<AxiosRequestConfig, 'method' | 'onUploadProgress'> {
  url: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | null | undefined>;
  body?: unknown;
  timeoutMs?: number;
}

export interface RequestContext {
  apiUrl: string;
  accessToken: string | null;
  signal?: AbortSignal;
  /** Receives the `Date` header of a successful response, in epoch milliseconds. */
  onServerTime?(timeMs: number): void;
}

export type ApiResult = { data: unknown; error?: undefined } | { error: ApiError };

function convertError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) throw error;
  if (!error.response) {
    return { code: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network', status: null };
  }
  const { data, status } = error.response;
  if (data?.code) return { ...(data as ErrorResponse), status };
  // The server's body size limit and a reverse proxy both answer 413 without a JSON body.
  const code = status === HttpStatusCode.PayloadTooLarge ? 'body_too_large' : 'unexpected';
  return { code, status };
}

export async function sendRequest(
  { body, headers, timeoutMs = DEFAULT_TIMEOUT_MS, ...request }: ApiRequest,
  { apiUrl, accessToken, signal, onServerTime }: RequestContext,
): Promise<ApiResult> {
  try {
    const response = await axios.request<unknown>({
      ...request,
      baseURL: apiUrl,
      data: body,
      headers: { ...headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
      // FastAPI reads a list from `tag=a&tag=b`, without brackets.
      paramsSerializer: { indexes: null },
      signal,
      timeout: timeoutMs,
      transitional: { clarifyTimeoutError: true },
    });
    const serverTimeMs = Date.parse(response.headers.date);
    if (!Number.isNaN(serverTimeMs)) onServerTime?.(serverTimeMs);
    return { data: response.status === 204 ? null : response.data };
  } catch (error) {
    return { error: convertError(error) };
  }
}
