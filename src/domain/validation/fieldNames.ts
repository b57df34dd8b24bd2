import {MORTGAGE_FIELD_NAMES} from './mortgageSchema';
import {PROPERTY_FIELD_NAMES} from './propertySchema';

/** The fields of both forms, each form's in its own order. */
export const FIELD_NAMES = [...PROPERTY_FIELD_NAMES, ...MORTGAGE_FIELD_NAMES];

export type FieldName = (typeof FIELD_NAMES)[number];
