import { execa, type ResultPromise } from 'execa';
import pWaitFor from 'p-wait-for';

const START_TIMEOUT_MS = 180_000;

/** Keeps the Expo CLI from contacting the internet, also to download its debugger. */
export const HEADLESS_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts an Expo development server, whose bundling progress and app logs go to the terminal. */
export function startExpo(
  cliArguments: string[],
  port: number,
  environment: Record<string, string>,
): ResultPromise {
  return execa('expo', ['start', ...cliArguments, '--port', String(port)], {
    env: { ...HEADLESS_EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
}

async function isBundlerRunning(port: number): Promise<boolean> {
  const response = await fetch(`http://localhost:${port}/status`).catch(() => null);
  return (await response?.text()) === 'packager-status:running';
}

export function waitForBundler(port: number): Promise<void> {
  return pWaitFor(() => isBundlerRunning(port), {
    interval: 500,
    timeout: { milliseconds: START_TIMEOUT_MS, message: `Expo did not start on port ${port}` },
  });
}
