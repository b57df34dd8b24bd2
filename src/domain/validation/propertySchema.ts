import {z} from 'zod';
import {LIMITS} from '../../services/generated/limits';
import {OWNERSHIPS} from '../ownership';
import type {IsoDate, PropertyFields} from '../types';
import {
  allowEmpty,
  amountField,
  createChoiceField,
  createDecimalField,
  dateField,
  postcodeField,
  priceField,
  reportOnField,
  textField,
} from './fieldSchemas';

export const PROPERTY_TYPES = ['flat', 'terraced', 'semi', 'detached'] as const;

/** A property as text, from the form or from a spreadsheet row. */
export type PropertyValues = Record<keyof PropertyFields, string>;
export type PropertySchema = z.ZodType<PropertyFields, PropertyValues>;

// The keys are in the order of the form.
const propertyFieldsSchema = z.object({
  postcode: postcodeField,
  addressLine: textField,
  type: createChoiceField(PROPERTY_TYPES),
  bedrooms: createDecimalField(0, LIMITS.maxBedrooms, 'bedroomsOutOfRange').refine(
    Number.isInteger,
    'bedroomsOutOfRange',
  ),
  purchaseDate: dateField,
  purchasePrice: priceField,
  deposit: amountField,
  purchaseCosts: allowEmpty(amountField, 0),
  ownership: createChoiceField(OWNERSHIPS),
  ownershipSharePct: createDecimalField(LIMITS.minOwnershipSharePct, 100, 'shareOutOfRange'),
  monthlyRent: amountField,
  monthlyCosts: allowEmpty(amountField, 0),
  ownValue: allowEmpty(priceField, null),
  floorAreaM2: allowEmpty(
    createDecimalField(LIMITS.minFloorAreaM2, LIMITS.maxFloorAreaM2, 'floorAreaOutOfRange'),
    null,
  ),
  improvementCosts: allowEmpty(amountField, 0),
});

export const PROPERTY_FIELD_NAMES = propertyFieldsSchema.keyof().options;

export function createPropertySchema(today: IsoDate): PropertySchema {
  return propertyFieldsSchema
    .refine(
      ({purchaseDate}) => purchaseDate <= today,
      reportOnField('purchaseDate', 'purchaseDateInFuture'),
    )
    .refine(
      ({deposit, purchasePrice}) => deposit <= purchasePrice,
      reportOnField('deposit', 'depositAbovePrice', ['purchasePrice']),
    );
}
