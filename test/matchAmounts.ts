/** Builds a `toMatchObject` argument that accepts amounts within a penny of `expected`. */
export function matchAmounts(expected: object): object {
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [
      key,
      // Jest's tolerance is 10^-precision ÷ 2, so this precision allows £0.01.
      typeof value === 'number' ? expect.closeTo(value, 1.69) : value,
    ]),
  );
}
