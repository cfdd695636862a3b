/** Returns a client that calls the API in-process as the holder of `token`, and throws on a refusal. */
export function createApiClient({ server, context }, token) {
  const claims = context.tokens.verify(token);

  async function sendRequest(method, url, payload) {
    const response = await server.inject({
      method,
      url,
      payload,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    if (response.statusCode >= 400)
      throw new Error(`${method} ${url} answered ${response.statusCode}: ${response.body}`);
    return response.body ? response.json() : null;
  }

  return {
    id: claims?.sub,
    hostelId: claims?.hostelId,
    isGuest: claims?.role === 'guest',
    get: (url) => sendRequest('GET', url),
    post: (url, payload) => sendRequest('POST', url, payload),
    put: (url, payload) => sendRequest('PUT', url, payload),
  };
}
