import {describe, expect, it} from 'vitest';
import {
  createCertificateMatcher,
  type CertificateCandidate,
} from '../../src/data-sources/matchCertificate.js';

function createMatcher(
  ...allOverrides: Partial<CertificateCandidate>[]
): (address: string, date?: string) => CertificateCandidate | undefined {
  return createCertificateMatcher(
    allOverrides.map(overrides => ({
      address: '12 Albert Road',
      uprn: 1,
      registrationDate: '2020-01-01',
      ...overrides,
    })),
  );
}

describe('address matching', () => {
  it.each([
    ['12 albert rd', '12, Albert Road, Didsbury'],
    ['12 Albert Road Manchester M20 2AB', '12 Albert Road'],
    ['12a Albert Road', '12A Albert Road'],
    ['12', '12 Albert Road'],
    ['10 - 12 Albert Road', '10-12, Albert Road'],
    ["3 St. John's Street", '3 Saint Johns St'],
    ['Rose Cottage, 12 Albert Road', '12 Albert Road'],
    ['Apartment 2, 12 Albert Road', 'Flat 2, 12, Albert Road'],
    ['12 Albert Road, Flat 2', 'Flat 2, 12 Albert Road'],
    ['Flat B 12 Albert Road', 'FLAT B, 12 ALBERT ROAD'],
    ['9 Oak Court, Albert Road', 'Flat 9, Oak Court, Albert Road'],
    ['Flat 9, Oak Court', 'Flat 9, Oak Court, 6 Albert Road'],
    ['Flat 9, 6 Albert Road', 'Flat 9 Oak Court, 6, Albert Road'],
    ['Flat 2, First Floor, 12 Albert Road', 'Flat 2, 12 Albert Road'],
    ['1st floor flat 12 Albert Road', 'First Floor Flat, 12 Albert Road'],
    ['Old Rectory', 'The Old Rectory, Church Lane'],
    ['Tŷ Gwyn, Church Lane', 'TŶ GWYN'],
  ])('matches "%s" to "%s"', (address, certificateAddress) => {
    expect(createMatcher({address: certificateAddress})(address)?.uprn).toBe(1);
  });

  it.each([
    ['1 Albert Road', '12 Albert Road'],
    ['12 Albert Road', '12A Albert Road'],
    ['12 Albert Road', '12 Albert Mews'],
    ['12 Albert Road', 'Flat 1, 12 Albert Road'],
    ['12 Albert Road', 'Basement, 12 Albert Road'],
    ['1 Albert Road', 'Flat 1, 12 Albert Road'],
    ['1 Albert Road', 'Flat 1, Oak Court, Albert Road'],
    ['Flat 1, 2 Albert Road', 'Flat 2, 1 Albert Road'],
    ['Flat A, 12 Albert Road', 'Flat B, 12 Albert Road'],
    ['Flat 1, Ash Court, Albert Road', 'Flat 1, Oak Court, Albert Road'],
    ['Flat 1, Ash Court, 6 Albert Road', 'Flat 1, Oak Court, 6 Albert Road'],
    ['Flat 1, Oak Court, 6 Albert Road', 'Flat 1, Oak Court, 8 Albert Road'],
    ['Ground Floor Flat, 12 Albert Road', 'First Floor Flat, 12 Albert Road'],
    ['Manor Farm, Church Lane', 'Manor Farm Cottage, Church Lane'],
    ['Manor Farm', 'The Annexe, Manor Farm'],
    ['Albert Road', '12 Albert Road'],
    ['?', '-'],
  ])('does not match "%s" to "%s"', (address, certificateAddress) => {
    expect(createMatcher({address: certificateAddress})(address)).toBeUndefined();
  });
});

describe('an ambiguous address', () => {
  it('matches nothing when two UPRNs share it', () => {
    expect(createMatcher({uprn: 1}, {uprn: 2})('12 Albert Road')).toBeUndefined();
  });

  it('matches nothing when it fits two addresses without a UPRN', () => {
    const matchCertificate = createMatcher(
      {address: 'Flat 1, Ash Court, 6 Albert Road', uprn: null},
      {address: 'Flat 1, Oak Court, 6 Albert Road', uprn: null},
    );

    expect(matchCertificate('Flat 1, 6 Albert Road')).toBeUndefined();
  });
});

describe('a dwelling with several certificates', () => {
  const matchCertificate = createMatcher(
    {registrationDate: '2012-01-01', uprn: null},
    {registrationDate: '2024-01-01', address: 'Rose Cottage'},
    {registrationDate: '2018-01-01'},
  );

  it('matches the newest with its UPRN, however that one is addressed', () => {
    expect(matchCertificate('12 Albert Road')?.registrationDate).toBe('2024-01-01');
  });

  it.each([
    ['2018-01-01', '2018-01-01'],
    ['2017-12-31', '2012-01-01'],
    ['2011-12-31', undefined],
  ])('matches, for a sale on %s, the certificate of %s', (saleDate, expectedDate) => {
    expect(matchCertificate('12 Albert Road', saleDate)?.registrationDate).toBe(expectedDate);
  });
});
