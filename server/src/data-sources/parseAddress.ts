/** One way to refer to a dwelling within its postcode, such as `9 6` with `DOWNES WAY`. */
export interface AddressKey {
  /** Unit and building numbers in order, separated by spaces. Empty for a named house. */
  identifiers: string;
  /** The words of the building or street name that follows the last identifier. */
  name: string;
}

export interface ParsedAddress {
  /** Uses every identifier in the address. */
  fullKey: AddressKey;
  /** Also omits the street number of a named building: `Flat 9, Kendal Court`. */
  keys: AddressKey[];
}

const ABBREVIATIONS: Record<string, string> = {
  APARTMENT: 'FLAT',
  APT: 'FLAT',
  MAISONETTE: 'FLAT',
  UNIT: 'FLAT',
  AVENUE: 'AVE',
  CLOSE: 'CL',
  COURT: 'CT',
  CRESCENT: 'CRES',
  DRIVE: 'DR',
  GARDENS: 'GDNS',
  GROVE: 'GR',
  LANE: 'LN',
  PLACE: 'PL',
  ROAD: 'RD',
  SAINT: 'ST',
  SQUARE: 'SQ',
  STREET: 'ST',
  TERRACE: 'TER',
  '1ST': 'FIRST',
  '2ND': 'SECOND',
  '3RD': 'THIRD',
};

const TRAILING_POSTCODE_PATTERN = /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\s*$/;
/** `12`, `12A`, `G01`, `10-12`, or the letter of `Flat B`. */
const IDENTIFIER_PATTERN = /\d|^[A-Z]$/;
const NUMBERED_UNIT_PATTERN = /(?<!FLOOR )\bFLAT (?:NO )?([A-Z]*\d[A-Z\d-]*|[A-Z])\b/;
const POSITION_WORDS =
  'LOWER|UPPER|GROUND|HALL|FIRST|SECOND|THIRD|FOURTH|TOP|MIDDLE|GARDEN|FRONT|REAR|LEFT|RIGHT|AND';
/** `Ground Floor Flat`, `Garden Flat`, `Flat First Floor Rear`, `Basement`, `Annexe`. */
const DESCRIBED_UNIT_PATTERN = new RegExp(
  `\\b(?:(?:${POSITION_WORDS}) )*(?:FLOORS?|FLAT|BASEMENT|ANNEXE?)(?: (?:${POSITION_WORDS}))*\\b`,
  'g',
);

/** Returns upper-case words and commas, separated by single spaces. */
function normalizeAddress(address: string): string {
  const tokens = address
    .toUpperCase()
    .replace(TRAILING_POSTCODE_PATTERN, '')
    .replace(/['’]/g, '')
    .replace(/(\d) ?- ?(\d)/g, '$1-$2')
    .match(/\d[A-Z\d]*(?:-\d[A-Z\d]*)?|[\p{L}\d]+|,/gu);
  return (tokens ?? []).map(token => ABBREVIATIONS[token] ?? token).join(' ');
}

/** Separates the unit, wherever it is written, from the rest of the address. */
function extractUnit(text: string): {unit: string; remainder: string} {
  const unitNumber = NUMBERED_UNIT_PATTERN.exec(text)?.[1];
  const description = (text.match(DESCRIBED_UNIT_PATTERN) ?? [])
    .flatMap(phrase => phrase.split(' '))
    .filter(word => !/^(FLAT|FLOORS?|AND)$/.test(word))
    .join('-');
  return {
    unit: unitNumber ?? description,
    remainder: text.replace(NUMBERED_UNIT_PATTERN, ',').replace(DESCRIBED_UNIT_PATTERN, ','),
  };
}

/** Returns the first run of words in `tokens`, up to a comma or an identifier. */
function getLeadingName(tokens: string[]): string {
  const words: string[] = [];
  for (const token of tokens) {
    if (IDENTIFIER_PATTERN.test(token) || (token === ',' && words.length > 0)) {
      break;
    }
    if (token !== ',' && token !== 'THE') {
      words.push(token);
    }
  }
  return words.join(' ');
}

export function parseAddress(address: string): ParsedAddress {
  const {unit, remainder} = extractUnit(normalizeAddress(address));
  const tokens = remainder.split(' ').filter(token => token !== '');

  let fullKey: AddressKey = {identifiers: unit, name: getLeadingName(tokens)};
  const partialKeys: AddressKey[] = [];
  tokens.forEach((token, index) => {
    if (IDENTIFIER_PATTERN.test(token)) {
      partialKeys.push(fullKey);
      fullKey = {
        identifiers: `${fullKey.identifiers} ${token}`.trim(),
        name: getLeadingName(tokens.slice(index + 1)),
      };
    }
  });
  return {fullKey, keys: [...partialKeys.filter(key => key.identifiers && key.name), fullKey]};
}
