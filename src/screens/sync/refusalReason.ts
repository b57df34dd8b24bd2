import type {UnsyncedChange} from '../../services/account/types';

/** Each reason has a message under `sync.reasons`. Any refused change can also be discarded. */
export const REMEDY_BY_REASON = {
  subscription_required: 'upgrade',
  plan_limit_reached: 'upgrade',
  property_read_only: 'upgrade',
  mortgage_limit_reached: null,
  propertyRefused: null,
  deleteRefused: null,
  invalid: 'edit',
} as const;

export function getRefusalReason(
  {refusalCode, operation}: UnsyncedChange,
  isPropertyRefused: boolean,
): keyof typeof REMEDY_BY_REASON {
  if (isPropertyRefused && operation === 'save') {
    return 'propertyRefused';
  }
  switch (refusalCode) {
    case 'subscription_required':
    case 'plan_limit_reached':
    case 'property_read_only':
    case 'mortgage_limit_reached':
      return refusalCode;
    default:
      return operation === 'delete' ? 'deleteRefused' : 'invalid';
  }
}
