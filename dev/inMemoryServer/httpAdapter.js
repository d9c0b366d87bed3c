import { AxiosError } from 'axios';

/** Returns an axios adapter that answers from `server` while `isOnline()` is true. */
export function createHttpAdapter(server, isOnline = () => true) {
  function requireConnection(config) {
    if (!isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  return async function sendRequest(config) {
    requireConnection(config);
    const { status, body = '' } = await server.handleRequest({
      method: config.method.toUpperCase(),
      path: config.url,
      token: config.headers.get('Authorization')?.replace('Bearer ', ''),
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    requireConnection(config);

    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, data, headers: {}, config };
    if (!config.validateStatus(status)) {
      throw new AxiosError(`Request failed with status ${status}`, null, config, null, response);
    }
    return response;
  };
}
