import { create as createAxiosInstance } from 'axios';

import { classifyFailure } from './errors.js';

const REQUEST_TIMEOUT_MS = 15_000;

/** @typedef {import('axios').AxiosInstance} ApiClient */

/**
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {string} [options.token] Session token, sent as a bearer header.
 * @param {import('axios').AxiosRequestConfig['adapter']} [options.adapter]
 * @param {AbortSignal} [options.signal] Aborts every current and future request of this client.
 * @param {() => void} [options.onUnauthenticated] Called when the server refuses `token`.
 * @returns {ApiClient}
 */
export function createApiClient({ apiUrl, token, adapter, signal, onUnauthenticated }) {
  // A default Content-Type would make axios serialize FormData uploads as JSON.
  const client = createAxiosInstance({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    adapter,
    signal,
  });

  client.interceptors.response.use(undefined, (error) => {
    if (classifyFailure(error) === 'unauthenticated') {
      onUnauthenticated?.();
    }
    throw error;
  });

  return client;
}
