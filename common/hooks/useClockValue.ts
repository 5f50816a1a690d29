import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  // Timers are suspended in the background, so the clock also ticks on return.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Derives a primitive from the current epoch time, and renders again only when it changes. */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => deriveValue(Date.now()));
}
