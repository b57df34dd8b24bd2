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
function areNamesEquivalent(first: AddressKey, second: AddressKey): boolean {
  return first.identifiers === ''
    ? first.name !== '' && first.name === second.name
    : startsWithWords(first.name, second.name) || startsWithWords(second.name, first.name);
}

/** One address may omit a building name or its street number, but no key may conflict. */
function areAddressesEquivalent(first: ParsedAddress, second: ParsedAddress): boolean {
  const comparablePairs = first.keys.flatMap(firstKey =>
    second.keys
      .filter(secondKey => secondKey.identifiers === firstKey.identifiers)
      .map(secondKey => ({firstKey, secondKey})),
  );
  return (
    comparablePairs.some(
      ({firstKey, secondKey}) => firstKey === first.fullKey || secondKey === second.fullKey,
    ) && comparablePairs.every(({firstKey, secondKey}) => areNamesEquivalent(firstKey, secondKey))
  );
}

/** Certificates without a UPRN count as one dwelling only if all the addresses match. */
function isSingleDwelling(certificates: CertificateCandidate[]): boolean {
  const uprns = new Set(certificates.flatMap(({uprn}) => uprn ?? []));
  const addresses = certificates.map(({address}) => parseAddress(address));
  return (
    uprns.size <= 1 &&
    (certificates.every(({uprn}) => uprn !== null) ||
      addresses.every(first => addresses.every(second => areAddressesEquivalent(first, second))))
  );
}

/**
 * Creates a function that returns the newest certificate of the dwelling at `address`, optionally
 * on or before `date`. It returns undefined if no dwelling matches or if more than one does.
 * `candidates` are the certificates of the address's postcode.
 */
export function createCertificateMatcher<Candidate extends CertificateCandidate>(
  candidates: Candidate[],
): (address: string, date?: string) => Candidate | undefined {
  const newestFirst = candidates.toSorted((first, second) =>
    second.registrationDate.localeCompare(first.registrationDate),
  );
  const parsedCandidates = newestFirst.map(candidate => ({
    candidate,
    parsedAddress: parseAddress(candidate.address),
  }));

  return (address, date) => {
    const target = parseAddress(address);
    const matches = parsedCandidates
      .filter(({parsedAddress}) => areAddressesEquivalent(parsedAddress, target))
      .map(({candidate}) => candidate);
    if (!isSingleDwelling(matches)) {
      return undefined;
    }
    // Another certificate of the same dwelling can spell its address differently.
    const uprn = matches.find(match => match.uprn !== null)?.uprn;
    return newestFirst.find(
      candidate =>
        (matches.includes(candidate) || candidate.uprn === uprn) &&
        (date === undefined || candidate.registrationDate <= date),
    );
  };
}
