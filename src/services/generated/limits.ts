// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const LIMITS = {
  maxAmount: 1000000000,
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
  postcodePattern: '^[A-Z]{1,2}[0-9][A-Z0-9]? [0-9][A-Z]{2}$',
  propertyLimitByTier: {none: 0, starter: 2, standard: 5, pro: null},
} as const;
