import {toAmountText, toPercentText} from '../../components/forms/formatValues';
import type {PropertyFields} from '../../domain/types';
import type {PropertyValues} from '../../domain/validation/propertySchema';

export const NEW_PROPERTY_VALUES: PropertyValues = {
  postcode: '',
  addressLine: '',
  type: '',
  bedrooms: '2',
  purchaseDate: '',
  purchasePrice: '',
  deposit: '',
  purchaseCosts: '',
  ownership: 'personal',
  ownershipSharePct: '100%',
  monthlyRent: '',
  monthlyCosts: '',
  ownValue: '',
  floorAreaM2: '',
  improvementCosts: '',
};

/** Returns the text that the form shows for a saved property or an imported row. */
export function toPropertyValues(property: PropertyFields | PropertyValues): PropertyValues {
  return {
    postcode: property.postcode,
    addressLine: property.addressLine,
    type: property.type,
    bedrooms: String(property.bedrooms),
    purchaseDate: property.purchaseDate,
    purchasePrice: toAmountText(property.purchasePrice),
    deposit: toAmountText(property.deposit),
    purchaseCosts: toAmountText(property.purchaseCosts),
    ownership: property.ownership,
    ownershipSharePct: toPercentText(property.ownershipSharePct),
    monthlyRent: toAmountText(property.monthlyRent),
    monthlyCosts: toAmountText(property.monthlyCosts),
    ownValue: toAmountText(property.ownValue),
    floorAreaM2: String(property.floorAreaM2 ?? ''),
    improvementCosts: toAmountText(property.improvementCosts || null),
  };
}
