import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { runWithTimeout } from './timeout.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('rejects and aborts an operation that outlasts the timeout', async () => {
  const operation = vi.fn(() => new Promise(() => {}));
  const result = runWithTimeout(100, operation);

  vi.advanceTimersByTime(100);

  await expect(result).rejects.toThrow('timed out after 100 ms');
  expect(operation.mock.calls[0][0].aborted).toBe(true);
});

it('leaves no timer behind an operation that finishes in time', async () => {
  expect(await runWithTimeout(100, async () => 'result')).toBe('result');
  expect(vi.getTimerCount()).toBe(0);
});

it("passes on the operation's own error", async () => {
  const result = runWithTimeout(100, () => Promise.reject(new Error('Refused')));

  await expect(result).rejects.toThrow('Refused');
});
