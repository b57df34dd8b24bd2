import {LIMITS} from '../http/limits.js';

/** One row of a postcode file. Codes are ONS GSS codes, and coordinates are National Grid metres. */
export interface PostcodeRecord {
  postcode: string;
  authorityCode: string | null;
  regionCode: string | null;
  easting: number | null;
  northing: number | null;
}

const POSTCODE_PATTERN = new RegExp(LIMITS.postcodePattern);
/** The final two letters of a postcode exclude C, I, K, M, O and V. */
const UNIT_LETTERS = [...'ABDEFGHJLNPQRSTUWXYZ'];

/** Returns `text` in upper case with one space, or null if it is not a postcode. */
export function normalizePostcode(text: string): string | null {
  const compactText = text.replaceAll(' ', '').toUpperCase();
  const postcode = `${compactText.slice(0, -3)} ${compactText.slice(-3)}`;
  return POSTCODE_PATTERN.test(postcode) ? postcode : null;
}

/** Returns `M20 2` for `M20 2AA`. */
export function getPostcodeSector(postcode: string): string {
  return postcode.slice(0, -2);
}

/** Returns `BT` for `BT7 1NN`. */
export function getPostcodeArea(postcode: string): string {
  return postcode.slice(0, postcode.search(/\d/));
}

/** Returns the 400 postcodes that `sector` can contain, whether live, terminated or unassigned. */
export function listPossiblePostcodes(sector: string): string[] {
  return UNIT_LETTERS.flatMap(first => UNIT_LETTERS.map(second => sector + first + second));
}
