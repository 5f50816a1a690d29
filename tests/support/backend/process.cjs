const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Starts `main.ts`, puts its addresses in `BACKEND_URLS` and returns a function that stops it. */
async function startBackend(startInstant) {
  const backend = fork(path.join(__dirname, 'main.ts'), startInstant ? [startInstant] : [], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(backend, 'exit');
  const [urls] = await Promise.race([once(backend, 'message'), exit]);
  if (backend.exitCode !== null) {
    throw new Error(`The test backend exited with code ${backend.exitCode}`);
  }

  process.env.BACKEND_URLS = JSON.stringify(urls);
  return async function stopBackend() {
    backend.disconnect();
    await exit;
  };
}

module.exports = { startBackend };
