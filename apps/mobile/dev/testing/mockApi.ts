import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export const TEST_API_URL = 'https://api.test';

export interface MockResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

export type MockHandler = (
  request: InternalAxiosRequestConfig,
) => MockResponse | Promise<MockResponse>;

/**
 * Answers the app's requests from `routes`, keyed as `'GET /account'`, and returns the request log.
 * A request without a route fails as it does when the server is unreachable.
 */
export function mockApi(
  routes: Record<string, MockResponse | MockHandler> = {},
): InternalAxiosRequestConfig[] {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const route = routes[`${config.method?.toUpperCase()} ${config.url}`];
    if (!route) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const {
      status = 200,
      data,
      headers = {},
    } = typeof route === 'function' ? await route(config) : route;
    const response = { status, data, statusText: '', headers, config };
    if (status < 400) return response;
    throw new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
  return requests;
}

export function delayResponse(response: MockResponse, delayMs: number): Promise<MockResponse> {
  return new Promise((resolve) => setTimeout(() => resolve(response), delayMs));
}
