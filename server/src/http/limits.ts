/** Input limits. The OpenAPI file publishes them as `x-limits`, and the app's forms read that. */
export const LIMITS = {
  maxAmount: 1_000_000_000,
  maxTextLength: 200,
  minPasswordLength: 10,
  maxRatePct: 20,
  maxBedrooms: 50,
  minFloorAreaM2: 5,
  maxFloorAreaM2: 5000,
  minOwnershipSharePct: 0.01,
  maxErcPct: 20,
  maxErcYearCount: 15,
  maxMortgagesPerProperty: 20,
  minDate: '1900-01-01',
  maxDate: '2100-12-31',
  /** Matches a normalised postcode: upper case, with one space. */
  postcodePattern: '^[A-Z]{1,2}[0-9][A-Z0-9]? [0-9][A-Z]{2}$',
  /** `null` is unlimited. */
  propertyLimitByTier: {none: 0, starter: 2, standard: 5, pro: null},
} as const;
