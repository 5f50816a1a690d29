import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/**
 * Starts an HTTP server that records each request and answers with `response`.
 * A null `response` leaves requests unanswered.
 */
export async function startLoopbackServer(response) {
  const requests = [];
  const server = createServer(async (request, reply) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    if (response === null) return;

    const { status = 200, body = '' } = response;
    reply
      .writeHead(status, response.headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
