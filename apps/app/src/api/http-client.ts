import axios, { type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

/** The transport of the generated client. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> {
  const response = await httpClient.request<Body>({ ...config, ...options });
  return response.data;
}
