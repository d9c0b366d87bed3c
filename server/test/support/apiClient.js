async function readBody(response) {
  const contentType = response.headers.get('Content-Type') ?? '';
  if (contentType.startsWith('application/json')) {
    return response.json();
  }
  const bytes = Buffer.from(await response.arrayBuffer());
  return contentType.startsWith('text/') ? bytes.toString() : bytes;
}

function appendQuery(path, query = {}) {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  return entries.length === 0 ? path : `${path}?${new URLSearchParams(entries)}`;
}

/**
 * An HTTP client for `server`, anonymous without `token`. A body is sent as JSON unless it is
 * FormData or a Blob. Each method resolves to `{ status, headers, body }`, with JSON, text or a
 * Buffer.
 */
export function createApiClient(server, { token, headers } = {}) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(`${server.url}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  return {
    token,
    get: (path, query) => sendRequest('GET', appendQuery(path, query)),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, query) => sendRequest('DELETE', appendQuery(path, query)),
  };
}
