import {getPostcodeArea, normalizePostcode, type PostcodeRecord} from './postcode.js';

type PostcodeFields = Record<keyof PostcodeRecord, string | undefined>;

const GSS_CODE_PATTERN = /^[A-Z]\d{8}$/;
const GRID_COORDINATE_PATTERN = /^\d{1,7}$/;
const PLACEHOLDER_CODE_SUFFIX = '99999999';

function parseAuthorityCode(postcode: string, text = ''): string | null {
  if (text !== '' && !GSS_CODE_PATTERN.test(text)) {
    throw new Error(`Invalid authority code: postcode=${postcode}, authorityCode=${text}`);
  }
  return text === '' || text.endsWith(PLACEHOLDER_CODE_SUFFIX) ? null : text;
}

/** The publishers write an unknown coordinate as an empty field or as 0. */
function parseGridCoordinate(postcode: string, text = ''): number | null {
  if (text !== '' && !GRID_COORDINATE_PATTERN.test(text)) {
    throw new Error(`Invalid grid coordinate: postcode=${postcode}, coordinate=${text}`);
  }
  return Number(text) || null;
}

/**
 * Returns null for a row to skip: an obsolete format such as `GIR 0AA`, or Northern Ireland, whose
 * rows need a separate commercial licence.
 */
export function parsePostcodeFields(fields: PostcodeFields): PostcodeRecord | null {
  const postcode = normalizePostcode(fields.postcode ?? '');
  if (postcode === null || getPostcodeArea(postcode) === 'BT') {
    return null;
  }
  return {
    postcode,
    authorityCode: parseAuthorityCode(postcode, fields.authorityCode),
    regionCode: fields.regionCode ?? null,
    easting: parseGridCoordinate(postcode, fields.easting),
    northing: parseGridCoordinate(postcode, fields.northing),
  };
}
