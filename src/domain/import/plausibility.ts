import type {FieldReading, FieldReadings} from './rowReader';
import type {CellErrorCode} from './types';

/** These headers name no period, and landlords also use them for annual or one-off amounts. */
const HEADER_WITHOUT_PERIOD = /^(rent|costs|expenses)\W*$/i;
/** A year's rent exceeds both limits, and a month's rent almost never does. */
const MIN_ANNUAL_RENT = 3_000;
const MIN_ANNUAL_YIELD = 0.03;
/** The highest legal tenancy deposit in the UK is Scotland's. */
const MAX_TENANCY_DEPOSIT_MONTHS = 2;

function getAmount(reading: FieldReading | undefined): number {
  return Number(reading?.value ?? 0);
}

function lacksPeriod(reading: FieldReading | undefined): boolean {
  return HEADER_WITHOUT_PERIOD.test(reading?.header ?? '');
}

function markReading(
  reading: FieldReading | undefined,
  errorCode: CellErrorCode,
): FieldReading | undefined {
  return reading && getAmount(reading) > 0 ? {...reading, value: undefined, errorCode} : reading;
}

/** Returns `fields` with an error on each amount whose size suggests another meaning of its header. */
export function markImplausibleAmounts(fields: FieldReadings): FieldReadings {
  const {monthlyRent, monthlyCosts, deposit} = fields;
  const rent = getAmount(monthlyRent);
  const value = Math.max(getAmount(fields.purchasePrice), getAmount(fields.ownValue));
  const mayBeAnnualRent =
    rent > Math.max(MIN_ANNUAL_RENT, value * MIN_ANNUAL_YIELD) && lacksPeriod(monthlyRent);
  const areCostsAboveRent = rent > 0 && getAmount(monthlyCosts) > rent;

  const markedFields = {...fields};
  if (mayBeAnnualRent) {
    markedFields.monthlyRent = markReading(monthlyRent, 'periodAmbiguous');
  } else if (getAmount(deposit) <= rent * MAX_TENANCY_DEPOSIT_MONTHS) {
    markedFields.deposit = markReading(deposit, 'depositMayBeTenancy');
  }
  if ((mayBeAnnualRent || areCostsAboveRent) && lacksPeriod(monthlyCosts)) {
    markedFields.monthlyCosts = markReading(monthlyCosts, 'periodAmbiguous');
  }
  return markedFields;
}
