import { once } from 'node:events';
import { request } from 'node:http';
import { onTestFinished, vi } from 'vitest';
import { FEED_TOKEN } from './testServer.ts';

/**
 * Makes a test server listen on loopback. The returned function resolves once the server has
 * received the headers, with the client's `request`, the server's `reply` and the promised `response`.
 */
export async function listenOnLoopback({ app }) {
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  /** Sends `body` as the first part of `byteCount` bytes, which by default is all of them. */
  async function openRequest(path, body, { byteCount = Buffer.byteLength(body) } = {}) {
    const headers = {
      authorization: `Bearer ${FEED_TOKEN}`,
      'content-type': 'application/json',
      'content-length': byteCount,
    };
    const clientRequest = request(url + path, { method: 'POST', headers, agent: false });
    const response = new Promise((resolve) => {
      clientRequest.on('response', (message) => resolve(message.resume())).on('error', resolve);
    });
    clientRequest.write(body);
    const [, reply] = await once(app.server, 'request');
    return { request: clientRequest, reply, response };
  }

  return openRequest;
}

/** Closes the client's connection, and resolves once the server has noticed. */
export async function abandonRequest({ request: clientRequest, reply }) {
  clientRequest.destroy();
  await once(reply, 'close');
}

/** Lets the test move the deadlines of requests with `vi.advanceTimersByTime`. */
export function fakeDeadlineTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
}
