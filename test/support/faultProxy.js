import { once } from 'node:events';
import { createServer, request as sendUpstreamRequest } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';

const LOGIN_PAGE = '<!doctype html><title>Hostel Wi-Fi</title><h1>Accept the terms to go online</h1>';

/**
 * Starts an HTTP and WebSocket proxy in front of `server`. `proxy.mode` selects its behaviour:
 * "pass", "stall", "cut", "badGateway", "loginPage", or "loseResponse", which forwards a request and
 * then cuts the connection. `proxy.rewriteText(path, text)` may edit scripts and pages.
 */
export async function startFaultProxy(server) {
  const { hostname, port } = new URL(server.url);
  const sockets = new Set();
  const proxy = { mode: 'pass', rewriteText: null };

  async function forwardRequest(request, response) {
    const headers = { ...request.headers, 'accept-encoding': 'identity', 'if-none-match': '""' };
    const upstreamRequest = sendUpstreamRequest(server.url + request.url, {
      method: request.method,
      headers,
    });
    const [upstreamResponse] = await once(request.pipe(upstreamRequest), 'response');
    const body = await buffer(upstreamResponse);
    if (proxy.mode === 'loseResponse') return response.destroy();
    const { 'content-length': contentLength, ...responseHeaders } = upstreamResponse.headers;
    const isRewritten = proxy.rewriteText && /javascript|html/.test(responseHeaders['content-type']);
    return response
      .writeHead(upstreamResponse.statusCode, responseHeaders)
      .end(isRewritten ? proxy.rewriteText(request.url, body.toString()) : body);
  }

  const handlersByMode = {
    pass: forwardRequest,
    loseResponse: forwardRequest,
    stall: () => {},
    cut: (request, response) => response.destroy(),
    badGateway: (request, response) => response.writeHead(502).end('Bad Gateway'),
    loginPage: (request, response) =>
      response.writeHead(200, { 'content-type': 'text/html' }).end(LOGIN_PAGE),
  };

  function forwardSocket(request, client) {
    const upstream = connect(port, hostname);
    const closeBoth = () => [client, upstream].forEach((socket) => socket.destroy());
    function relayData(destination, data) {
      const isRelayed = proxy.mode === 'pass' || (proxy.mode === 'loseResponse' && destination === upstream);
      if (isRelayed) destination.write(data);
      else if (proxy.mode !== 'stall') closeBoth();
    }
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    relayData(upstream, `GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    client.on('data', (data) => relayData(upstream, data));
    upstream.on('data', (data) => relayData(client, data));
    for (const socket of [client, upstream]) socket.on('error', closeBoth).on('close', closeBoth);
  }

  const httpServer = createServer((request, response) => handlersByMode[proxy.mode](request, response))
    .on('upgrade', forwardSocket)
    .on('connection', (socket) => sockets.add(socket))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    stop() {
      httpServer.close();
      for (const socket of sockets) socket.destroy();
    },
  });
}
