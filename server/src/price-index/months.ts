/** Returns the number of months since January of year 0. `date` starts with `YYYY-MM`. */
export function toMonthIndex(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Returns `YYYY-MM`. */
export function formatMonthIndex(monthIndex: number): string {
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}
