import { AxiosError } from 'axios';
import { httpClient } from '@/api/http-client';

export function createApiError(status, code, details) {
  return new AxiosError(code, undefined, undefined, undefined, {
    status,
    data: { code, message: code, details },
  });
}

/**
 * Replaces the HTTP transport. `handlers` maps "METHOD /path" to a function that receives { body, params, headers }
 * and returns the response body or throws. Any other request fails as a network error.
 */
export function installFakeApi(handlers = {}) {
  httpClient.defaults.adapter = async (config) => {
    const handleRequest = handlers[`${config.method.toUpperCase()} ${config.url}`];
    if (!handleRequest) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    try {
      return {
        status: 200,
        config,
        data: await handleRequest({ body, params: config.params, headers: config.headers }),
      };
    } catch (error) {
      throw Object.assign(error, { config });
    }
  };
}
