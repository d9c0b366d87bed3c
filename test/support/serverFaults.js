import { AxiosError } from 'axios';

import { ApiError } from '../../dev/inMemoryServer/errors';

// `route` is a method and an OpenAPI path, such as 'PUT /meal-logs/{id}'. Each function returns
// the function that ends its fault.

export function failRequests(server, route, { status, code }) {
  return server.overrideRoute(route, () => {
    throw new ApiError(status, code);
  });
}

/** The server applies each request, and the client sees a timeout. */
export function dropResponses(server, route) {
  return server.overrideRoute(route, async (request, runDefaultHandler) => {
    await runDefaultHandler();
    throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
  });
}

/** The server applies each request, and its response arrives when the fault ends. */
export function delayResponses(server, route) {
  let releaseResponses;
  const release = new Promise((resolve) => {
    releaseResponses = resolve;
  });
  const removeOverride = server.overrideRoute(route, async (request, runDefaultHandler) => {
    const response = await runDefaultHandler();
    await release;
    return response;
  });

  return () => {
    removeOverride();
    releaseResponses();
  };
}
