import { MessageChannel, Worker } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import type { Configuration } from './configuration.ts';
import type { BackgroundThread, BackgroundThreadData } from './runBackgroundThread.ts';

/**
 * Starts `entryUrl`, which calls `runBackgroundThread`. At the morning peak, sending the pushes takes
 * about as much CPU time as serving the API, and one thread cannot do both.
 */
export function startBackgroundThread(
  entryUrl: URL,
  configuration: Configuration,
): BackgroundThread {
  const { port1: port, port2: workerPort } = new MessageChannel();
  const workerData: BackgroundThreadData = { configuration, port: workerPort };
  const thread = createBirpc<BackgroundThread>(
    {},
    {
      post: (message) => port.postMessage(message),
      on: (listener) => port.on('message', listener),
      eventNames: ['reportFeedCommit'],
    },
  );
  // It has no `error` listener, so its crash is an uncaught exception that stops the whole server.
  new Worker(entryUrl, { workerData, transferList: [workerPort] }).on('exit', () =>
    thread.$close(),
  );
  return thread;
}
