import {z} from 'zod';
import type {Endpoint} from '../http/endpoint.js';
import {amountSchema} from '../http/fieldSchemas.js';

const percentageSchema = z.number().min(0).max(100);
const upperLimitSchema = amountSchema.nullable().describe('`null` for the last band only');

function hasAscendingLimits(bands: {upperLimit: number | null}[]): boolean {
  const limits = bands.map(band => band.upperLimit ?? Infinity);
  return limits.at(-1) === Infinity && limits.every((limit, i) => limit > (limits[i - 1] ?? 0));
}

function hasConsecutiveYears(taxYear: string): boolean {
  return (Number(taxYear.slice(0, 4)) + 1) % 100 === Number(taxYear.slice(5));
}

const BAND_ORDER_MESSAGE = 'upperLimit must ascend, and be null for the last band only';

const bandRatesSchema = z
  .strictObject({basic: percentageSchema, higher: percentageSchema, additional: percentageSchema})
  .meta({id: 'BandRates'});

const scotlandSchema = z
  .strictObject({
    bands: z
      .array(
        z.strictObject({
          upperLimit: upperLimitSchema,
          incomeRatePct: percentageSchema,
          propertyRatePct: percentageSchema,
        }),
      )
      .refine(hasAscendingLimits, BAND_ORDER_MESSAGE),
    propertyRatesPct: bandRatesSchema,
  })
  .refine(
    ({bands, propertyRatesPct}) =>
      Object.values(propertyRatesPct).every(ratePct =>
        bands.some(band => band.propertyRatePct === ratePct),
      ),
    {path: ['propertyRatesPct'], message: 'Each rate must equal the propertyRatePct of a band'},
  )
  .describe('`propertyRatesPct` holds the Scottish rates that an explicit `taxBand` selects');

const corporationTaxSchema = z
  .strictObject({
    smallProfitsRatePct: percentageSchema,
    mainRatePct: percentageSchema,
    lowerLimit: amountSchema,
    upperLimit: amountSchema,
    marginalReliefFraction: z.number().min(0).max(1),
  })
  .refine(({lowerLimit, upperLimit}) => lowerLimit <= upperLimit, {
    path: ['upperLimit'],
    message: 'upperLimit must not be below lowerLimit',
  });

const priceBandsSchema = z
  .array(z.strictObject({upperLimit: upperLimitSchema, ratePct: percentageSchema}))
  .refine(hasAscendingLimits, BAND_ORDER_MESSAGE);

const purchaseTaxRatesSchema = z
  .strictObject({
    minimumPrice: amountSchema.describe('Nothing is due below this price'),
    bands: priceBandsSchema,
    supplementPct: percentageSchema.describe('Charged on the whole price'),
    bulkPurchase: z
      .strictObject({minimumDwellingCount: z.int().min(2), bands: priceBandsSchema})
      .nullable()
      .describe('Replaces `bands` and `supplementPct` for one purchase of many dwellings'),
  })
  .meta({id: 'PurchaseTaxRates'});

export const rateTableSchema = z
  .strictObject({
    taxYear: z
      .string()
      .regex(/^\d{4}\/\d{2}$/)
      .refine(hasConsecutiveYears, 'taxYear must name two consecutive years'),
    version: z.int().min(1),
    isProvisional: z.boolean().describe('The rates are announced but not yet law'),
    personalAllowance: amountSchema,
    allowanceTaperThreshold: amountSchema,
    allowanceTaperPct: percentageSchema.describe('Allowance lost per £100 above the threshold'),
    basicRateLimit: amountSchema.describe('Taxable income, after the personal allowance'),
    additionalRateThreshold: amountSchema.describe('Taxable income, after the personal allowance'),
    incomeRatesPct: bandRatesSchema,
    propertyRatesPct: bandRatesSchema,
    dividendRatesPct: bandRatesSchema,
    financeCostReductionPct: percentageSchema,
    propertyAllowance: amountSchema,
    dividendAllowance: amountSchema,
    scotland: scotlandSchema,
    capitalGainsTax: z.strictObject({
      annualExemptAmount: amountSchema,
      lowerRatePct: percentageSchema,
      higherRatePct: percentageSchema,
      paymentDeadlineDays: z.int().min(1),
    }),
    corporationTax: corporationTaxSchema,
    purchaseTax: z
      .strictObject({
        sdlt: purchaseTaxRatesSchema,
        lbtt: purchaseTaxRatesSchema,
        ltt: purchaseTaxRatesSchema,
      })
      .describe('Rates for an additional dwelling, or for any dwelling that a company buys'),
    lending: z.strictObject({
      minimumStressRatePct: percentageSchema,
      stressMarginPct: percentageSchema.describe('Percentage points added to the pay rate'),
      basicCover: z.number().min(1).describe('For a basic-rate taxpayer or a company'),
      higherCover: z.number().min(1).describe('For a higher-rate or additional-rate taxpayer'),
    }),
  })
  .refine(table => table.basicRateLimit < table.additionalRateThreshold, {
    path: ['additionalRateThreshold'],
    message: 'additionalRateThreshold must exceed basicRateLimit',
  })
  .meta({id: 'RateTable'});

export type RateTable = z.infer<typeof rateTableSchema>;

export const rateTableEndpoints = {
  listRateTables: {
    operationId: 'listRateTables',
    summary: 'Lists the newest rate table of each tax year, oldest year first',
    method: 'get',
    path: '/rate-tables',
    access: 'authenticated',
    status: 200,
    response: z.array(rateTableSchema),
  },
} satisfies Record<string, Endpoint>;
