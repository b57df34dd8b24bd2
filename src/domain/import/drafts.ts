import type {z} from 'zod';
import {parseAmount} from '../parsing';
import {roundToPence, sumBy} from '../rounding';
import type {FieldName} from '../validation/fieldNames';
import {fieldErrorCodeSchema} from '../validation/fieldSchemas';
import {MORTGAGE_FIELD_NAMES, type MortgageSchema} from '../validation/mortgageSchema';
import {PROPERTY_FIELD_NAMES, type PropertySchema} from '../validation/propertySchema';
import {markImplausibleAmounts} from './plausibility';
import type {RowGroup} from './rowGroups';
import type {FieldReadings, RowReader, RowReading} from './rowReader';
import type {Assumption, Draft, MortgageDraft, PropertyDraft, RowProblem} from './types';

export interface DraftContext {
  reader: RowReader;
  propertySchema: PropertySchema;
  mortgageSchema: MortgageSchema;
}

/** Validates `values` with the form's schema. A cell's own error replaces the schema's. */
function validateValues<Values, Fields>(
  values: Values,
  schema: z.ZodType<Fields, Values>,
  source: RowReading & {fieldNames: readonly FieldName[]; reader: RowReader},
): Omit<Draft<Values, Fields>, 'assumptions'> {
  const result = schema.safeParse(values);
  const problems = source.fieldNames.flatMap((field): RowProblem[] => {
    const reading = source.fields[field];
    const issue = result.error?.issues.find(({path}) => path[0] === field);
    const code = reading?.errorCode ?? (issue && fieldErrorCodeSchema.parse(issue.message));
    if (!code) {
      return [];
    }
    const {rowNumber, header, cellText} = reading ?? {
      rowNumber: source.rowNumber,
      header: source.reader.getFieldHeader(field),
      cellText: '',
    };
    return [{code, field, rowNumber, header, cellText}];
  });
  const fields = result.success && problems.length === 0 ? result.data : null;
  return {rowNumber: source.rowNumber, values, fields, problems};
}

/** Returns `assumedValue` only when the file has no cell for the field. */
function getValue(fields: FieldReadings, field: FieldName, assumedValue = ''): string {
  const reading = fields[field];
  return reading ? (reading.value ?? '') : assumedValue;
}

export function createMortgageDraft(row: RowReading, context: DraftContext): MortgageDraft {
  const {fields} = row;
  const values = {
    lender: getValue(fields, 'lender'),
    balance: getValue(fields, 'balance'),
    termEnd: getValue(fields, 'termEnd'),
    repayment: getValue(fields, 'repayment'),
    rateType: getValue(fields, 'rateType', fields.fixEnd ? 'fixed' : 'variable'),
    ratePct: getValue(fields, 'ratePct'),
    fixEnd: getValue(fields, 'fixEnd'),
    followOnRatePct: getValue(fields, 'followOnRatePct'),
    ercPctByYear: [],
  };
  const source = {...row, fieldNames: MORTGAGE_FIELD_NAMES, reader: context.reader};
  return {
    ...validateValues(values, context.mortgageSchema, source),
    assumptions: fields.rateType ? [] : ['rateTypeFromFixEnd'],
  };
}

/** Takes each property field from the first row that has it. Rows that disagree are an error. */
function mergePropertyFields(rows: RowReading[]): FieldReadings {
  if (rows.length === 1 && rows[0]) {
    return rows[0].fields;
  }
  const merged: FieldReadings = {};
  for (const field of PROPERTY_FIELD_NAMES) {
    const readings = rows.flatMap(row => row.fields[field] ?? []);
    const [first] = readings;
    // The rows of a group may spell their address differently.
    const other = field !== 'addressLine' && readings.find(({value}) => value !== first?.value);
    merged[field] =
      other && !first?.errorCode
        ? {...other, value: undefined, errorCode: other.errorCode ?? 'rowsDisagree'}
        : first;
  }
  return merged;
}

/** Returns the purchase price less today's balances, or `''` if that is unknown or negative. */
function estimateDeposit(purchasePrice: string, mortgages: MortgageDraft[]): string {
  const debt = sumBy(mortgages, ({values}) => parseAmount(values.balance) ?? NaN);
  const deposit = (parseAmount(purchasePrice) ?? NaN) - debt;
  return deposit >= 0 ? String(roundToPence(deposit)) : '';
}

export function createPropertyDraft(
  group: RowGroup,
  mortgages: MortgageDraft[],
  context: DraftContext,
): PropertyDraft {
  const fields = markImplausibleAmounts(mergePropertyFields(group.rows));
  const purchasePrice = getValue(fields, 'purchasePrice');
  const values = {
    postcode: getValue(fields, 'postcode'),
    addressLine: getValue(fields, 'addressLine'),
    type: getValue(fields, 'type'),
    bedrooms: getValue(fields, 'bedrooms'),
    purchaseDate: getValue(fields, 'purchaseDate'),
    purchasePrice,
    deposit: getValue(fields, 'deposit', estimateDeposit(purchasePrice, mortgages)),
    purchaseCosts: getValue(fields, 'purchaseCosts'),
    ownership: getValue(fields, 'ownership', 'personal'),
    ownershipSharePct: getValue(fields, 'ownershipSharePct', '100'),
    monthlyRent: getValue(fields, 'monthlyRent'),
    monthlyCosts: getValue(fields, 'monthlyCosts'),
    ownValue: getValue(fields, 'ownValue'),
    floorAreaM2: '',
    improvementCosts: getValue(fields, 'improvementCosts'),
  };
  const assumptions: (Assumption | false)[] = [
    !fields.ownership && 'personalOwnership',
    !fields.deposit && values.deposit !== '' && 'depositFromBalance',
    !fields.purchaseCosts && 'noPurchaseCosts',
    !fields.monthlyCosts && 'noMonthlyCosts',
  ];
  const source = {
    rowNumber: group.firstRowNumber,
    fields,
    fieldNames: PROPERTY_FIELD_NAMES,
    reader: context.reader,
  };
  return {
    ...validateValues(values, context.propertySchema, source),
    assumptions: assumptions.filter(assumption => assumption !== false),
  };
}

/** Returns `draft` as the user confirmed it in the form. */
export function completeDraft<Values, Fields>(
  draft: Draft<Values, Fields>,
  values: Values,
  fields: Fields,
): Draft<Values, Fields> {
  return {rowNumber: draft.rowNumber, values, fields, problems: [], assumptions: []};
}
