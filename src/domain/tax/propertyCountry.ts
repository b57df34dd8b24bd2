import type {Property} from '../types';
import type {TaxJurisdiction} from './types';

// TD, CH and SY cross a border. Their districts are assigned to the side with most addresses.
const SCOTTISH_POSTCODE = /^((AB|DD|DG|EH|FK|G|HS|IV|KA|KW|KY|ML|PA|PH|ZE)\d|TD(?!15 ))/;
const WELSH_POSTCODE = /^((CF|LD|LL|NP|SA)\d|CH[5-8] |SY(1[5-9]|2[0-5]) )/;

/** Returns the geocoded country, or infers it from the postcode until the server supplies one. */
export function getPropertyCountry({
  country,
  postcode,
}: Pick<Property, 'country' | 'postcode'>): TaxJurisdiction {
  if (country !== null) {
    return country;
  }
  if (SCOTTISH_POSTCODE.test(postcode)) {
    return 'scotland';
  }
  if (WELSH_POSTCODE.test(postcode)) {
    return 'wales';
  }
  return postcode.startsWith('BT') ? 'northernIreland' : 'england';
}
