import {parseAddress, type AddressKey, type ParsedAddress} from './parseAddress.js';

export interface CertificateCandidate {
  address: string;
  /** The Unique Property Reference Number of the dwelling, if the certificate has one. */
  uprn: number | null;
  /** `YYYY-MM-DD` */
  registrationDate: string;
}

function startsWithWords(text: string, prefix: string): boolean {
  return prefix === '' || `${text} `.startsWith(`${prefix} `);
}

/**
 * A numbered address may have a town appended without a comma. A house name must be equal, because
 * `Manor Farm` and `Manor Farm Cottage` are different dwellings.
 */
function areKeysEquivalent(first: AddressKey, second: AddressKey): boolean {
  if (first.identifiers !== second.identifiers) {
    return false;
  }
  return first.identifiers === ''
    ? first.name !== '' && first.name === second.name
    : startsWithWords(first.name, second.name) || startsWithWords(second.name, first.name);
}

function areAddressesEquivalent(first: ParsedAddress, second: ParsedAddress): boolean {
  return (
    first.keys.some(key => areKeysEquivalent(key, second.fullKey)) ||
    second.keys.some(key => areKeysEquivalent(key, first.fullKey))
  );
}

/** Certificates without a UPRN count as one dwelling only if their addresses are the same. */
function isSingleDwelling(certificates: CertificateCandidate[]): boolean {
  const uprns = new Set(certificates.map(({uprn}) => uprn));
  const addressKeys = new Set(
    certificates.map(({address}) => JSON.stringify(parseAddress(address).fullKey)),
  );
  return uprns.has(null) ? uprns.size <= 2 && addressKeys.size === 1 : uprns.size === 1;
}

/**
 * Creates a function that returns the newest certificate of the dwelling at `address`, optionally
 * on or before `date`. It returns undefined if no dwelling matches or if more than one does.
 * `candidates` are the certificates of the address's postcode.
 */
export function createCertificateMatcher<Candidate extends CertificateCandidate>(
  candidates: Candidate[],
): (address: string, date?: string) => Candidate | undefined {
  const parsedCandidates = candidates
    .toSorted((first, second) => second.registrationDate.localeCompare(first.registrationDate))
    .map(candidate => ({candidate, parsedAddress: parseAddress(candidate.address)}));

  return (address, date) => {
    const target = parseAddress(address);
    const matches = parsedCandidates
      .filter(({parsedAddress}) => areAddressesEquivalent(parsedAddress, target))
      .map(({candidate}) => candidate);
    return isSingleDwelling(matches)
      ? matches.find(({registrationDate}) => date === undefined || registrationDate <= date)
      : undefined;
  };
}
