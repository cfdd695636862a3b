import { httpClient } from '../../../app/services/httpClient';

/**
 * Answers the app's HTTP requests from `routes`, which maps "METHOD /path" to a body or to a function of
 * `{ body, params }`. A function signals an error by throwing `{ status, code, message }`.
 */
export function installFakeApi(routes) {
  const api = {
    routes,
    requests: [],
    isOffline: false,
    findRequests: (route) => api.requests.filter((request) => request.route === route),
  };
  const headers = { 'x-bunkside': '1' };

  httpClient.defaults.adapter = async ({ method, url, params, data, headers: requestHeaders }) => {
    if (api.isOffline) throw new Error('Network Error');
    const route = `${method.toUpperCase()} ${url}`;
    const token = requestHeaders.Authorization?.replace('Bearer ', '');
    const request = { route, params, token, body: typeof data === 'string' ? JSON.parse(data) : data };
    api.requests.push(request);
    if (!(route in routes))
      return { status: 404, headers, data: { code: 'not_found', message: `No fake for ${route}` } };
    try {
      const handler = routes[route];
      return { status: 200, headers, data: typeof handler === 'function' ? await handler(request) : handler };
    } catch ({ status, ...error }) {
      return { status: status ?? 500, headers, data: error };
    }
  };
  return api;
}
