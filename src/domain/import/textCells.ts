import type {PropertyFields} from '../types';
import type {RATE_TYPES, REPAYMENT_METHODS} from '../validation/mortgageSchema';
import type {CellReading} from './types';

const EMPTY_PLACEHOLDER = /^(£? ?[-–—]+|n\/?a|none|nil|null)$/i;
/** A postcode ends the address or one of its parts, so `Unit B2 1st Floor` holds none. */
const POSTCODE_IN_ADDRESS =
  /(?:^|,? |,| [-–] )\(?([a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2})\)?(?:\.?$|(?=,))/i;
const JOINT_OWNERS = /&|\b(and|joint(ly)?)\b/i;

const PROPERTY_TYPE_PATTERNS: Record<PropertyFields['type'], RegExp> = {
  flat: /\b(flat|apartment|maisonette|studio)\b/,
  terraced: /\bterraced?\b/,
  semi: /\bsemi(detached)?\b/,
  detached: /^detached\b/,
};
const OWNERSHIP_PATTERNS: Record<PropertyFields['ownership'], RegExp> = {
  personal: /\b(personal(ly)?|individual|sole|joint(ly)?|own name|self)\b/,
  company: /\b(ltd|limited|spv|company|plc)\b/,
};
const RATE_TYPE_PATTERNS: Record<(typeof RATE_TYPES)[number], RegExp> = {
  fixed: /\bfix(ed)?\b/,
  tracker: /\b(tracker|discount(ed)?)\b/,
  variable: /\b(variable|svr)\b/,
};
const REPAYMENT_PATTERNS: Record<(typeof REPAYMENT_METHODS)[number], RegExp> = {
  interestOnly: /^(i ?o|int(erest)? ?only)$/,
  repayment: /^(rep|repay|repayment|c i|capital (and )?interest|capital repayment)$/,
};

/** Spreadsheets mark an empty cell with a dash or `n/a`. */
export function isEmptyCell(cell: string): boolean {
  return cell === '' || EMPTY_PLACEHOLDER.test(cell);
}

/** Returns lower-case words without punctuation. */
export function normaliseWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s.,;:&+/()"_-]+/g, ' ')
    .trim();
}

/** Separates the postcode, if there is one, from the rest of an address. */
export function splitAddress(cell: string): {addressLine: string; postcode: string} {
  const postcode = POSTCODE_IN_ADDRESS.exec(cell)?.[1] ?? '';
  return {
    addressLine: postcode ? cell.replace(POSTCODE_IN_ADDRESS, '').replace(/^, ?/, '') : cell,
    postcode,
  };
}

function findChoices(cell: string, patterns: Record<string, RegExp>): string[] {
  const words = normaliseWords(cell);
  return Object.keys(patterns).filter(choice => patterns[choice]?.test(words));
}

function readChoice(cell: string, patterns: Record<string, RegExp>): CellReading {
  const [choice, otherChoice] = findChoices(cell, patterns);
  return choice && !otherChoice ? {value: choice} : {errorCode: 'choiceUnknown'};
}

export function readPropertyType(cell: string): CellReading {
  return readChoice(cell, PROPERTY_TYPE_PATTERNS);
}

export function readRateType(cell: string): CellReading {
  return readChoice(cell, RATE_TYPE_PATTERNS);
}

export function readRepayment(cell: string): CellReading {
  return readChoice(cell, REPAYMENT_PATTERNS);
}

/** An owner's name does not state the kind of ownership, so it reads as empty. */
export function readOwnership(cell: string): CellReading {
  const isName = findChoices(cell, OWNERSHIP_PATTERNS).length === 0 && !/\d/.test(cell);
  return isName ? {value: ''} : readChoice(cell, OWNERSHIP_PATTERNS);
}

/** A cell that names joint owners rules out the default share of 100%. */
export function readOwnerShare(cell: string): CellReading {
  const isJoint = JOINT_OWNERS.test(cell) && readOwnership(cell).value !== 'company';
  return isJoint ? {errorCode: 'required'} : {value: ''};
}
