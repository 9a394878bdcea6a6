import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { getAuthToken } from './current-account';

const REQUEST_TIMEOUT_MS = 30_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

httpClient.interceptors.request.use(
  (config) => {
    const token = getAuthToken();
    if (token !== null) config.headers.Authorization = `Bearer ${token}`;
    return config;
  },
  null,
  // Runs during the request call, so the request cannot get the token of an account that signs in afterwards.
  { synchronous: true },
);

/** Calls `listener` when the server answers 401 to the current token. Returns the unsubscribe function. */
export function subscribeToTokenRejection(listener: (error: unknown) => void): () => void {
  const interceptorId = httpClient.interceptors.response.use(null, (error: unknown) => {
    const isUnauthorized = isAxiosError(error) && error.response?.status === 401;
    if (isUnauthorized && error.config?.headers.Authorization === `Bearer ${getAuthToken()}`) listener(error);
    throw error;
  });
  return () => httpClient.interceptors.response.eject(interceptorId);
}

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
