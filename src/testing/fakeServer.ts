export const API_URL = 'http://127.0.0.1:1';

export function createErrorResponse(code, status = 409, details = {}) {
  return new Response(JSON.stringify({ code, message: code, fields: {}, details }), { status });
}

/**
 * Replaces `fetch`. `routes` maps "METHOD /path" to a response body, a Response, or a function from
 * the request body to either. Other requests fail as a network error. Returns the requests received.
 */
export function installFakeServer(routes) {
  const requests = [];
  globalThis.fetch = jest.fn(async (request) => {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const body = isJson ? await request.json() : undefined;
    requests.push({ route, body, authorization: request.headers.get('Authorization') });
    if (!(route in routes)) throw new TypeError(`no fake response for ${route}`);
    const result = typeof routes[route] === 'function' ? await routes[route](body) : routes[route];
    if (result instanceof Response) return result.clone();
    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  });
  return requests;
}

export function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
