const INITIAL_DELAY_MS = 1000;

/** Exponential backoff with an independent delay per key. */
export interface RetryScheduler {
  /** Doubles the delay of `key` up to the maximum. Does nothing while `key` is waiting. */
  scheduleRetry(key: string): void;
  isWaiting(key: string): boolean;
  resetKey(key: string): void;
  resetAllKeys(): void;
}

export function createRetryScheduler(maxDelayMs: number, onDue: () => void): RetryScheduler {
  const delaysMs = new Map<string, number>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function resetKey(key: string): void {
    const timer = timers.get(key);
    if (timer !== undefined) {
      clearTimeout(timer);
    }
    timers.delete(key);
    delaysMs.delete(key);
  }

  return {
    scheduleRetry(key) {
      if (timers.has(key)) {
        return;
      }
      const delayMs = delaysMs.get(key) ?? INITIAL_DELAY_MS;
      delaysMs.set(key, Math.min(delayMs * 2, maxDelayMs));
      const timer = setTimeout(() => {
        timers.delete(key);
        onDue();
      }, delayMs);
      timers.set(key, timer);
    },
    isWaiting: key => timers.has(key),
    resetKey,
    resetAllKeys: () => [...delaysMs.keys()].forEach(resetKey),
  };
}
