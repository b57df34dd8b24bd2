export function sumBy<Item>(items: readonly Item[], getAmount: (item: Item) => number): number {
  return items.reduce((total, item) => total + getAmount(item), 0);
}

/** Rounds half away from zero, and never returns `-0`. */
export function roundToPounds(amount: number): number {
  return Math.sign(amount) * Math.round(Math.abs(amount)) + 0;
}

export function roundToPence(amount: number): number {
  return roundToPounds(amount * 100) / 100;
}

/** Rounds to pence first, so that floating-point error does not add a pound. */
export function roundUpToPounds(amount: number): number {
  return Math.ceil(roundToPence(amount));
}

/**
 * Rounds signed `amounts` to whole pounds that add up to their rounded total. Any difference goes
 * to the amounts with the largest rounding errors, so a whole amount never changes.
 */
export function roundLineItems(amounts: readonly number[]): number[] {
  const lines = amounts.map(amount => ({amount, rounded: roundToPounds(amount)}));
  const difference =
    roundToPounds(sumBy(lines, line => line.amount)) - sumBy(lines, line => line.rounded);
  const step = Math.sign(difference);
  const byError = [...lines].sort(
    (first, second) => step * (second.amount - second.rounded - (first.amount - first.rounded)),
  );
  for (const line of byError.slice(0, Math.abs(difference))) {
    line.rounded += step;
  }
  return lines.map(line => line.rounded);
}

/** Rounds each line's `amount` to whole pounds that add up to the rounded total. */
export function roundLines<Line extends {amount: number}>(lines: Line[]): Line[] {
  const amounts = roundLineItems(lines.map(line => line.amount));
  return lines.map((line, index) => ({...line, amount: amounts[index] ?? 0}));
}
