/** On a tie the stored record wins, which makes a retried write idempotent. */
export function isStaleWrite(requestedUpdatedAt: string, storedUpdatedAt: Date): boolean {
  return Date.parse(requestedUpdatedAt) <= storedUpdatedAt.getTime();
}

/**
 * Returns the `updatedAt` to store for a write that is not stale. A future time becomes `now`, so
 * a fast device clock cannot block later edits. The result always follows `storedUpdatedAt`, even
 * if the clocks of two replicas differ.
 */
export function clampUpdatedAt(
  requestedUpdatedAt: string,
  storedUpdatedAt: Date | undefined,
  now: Date,
): Date {
  const clampedTime = Math.min(Date.parse(requestedUpdatedAt), now.getTime());
  return new Date(Math.max(clampedTime, (storedUpdatedAt?.getTime() ?? -Infinity) + 1));
}
