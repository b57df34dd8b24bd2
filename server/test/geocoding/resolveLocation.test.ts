import {describe, expect, it} from 'vitest';
import {computeSectorCentroids} from '../../src/geocoding/computeSectorCentroids.js';
import {convertGridReference} from '../../src/geocoding/nationalGrid.js';
import type {PostcodeRecord} from '../../src/geocoding/postcode.js';
import {resolveLocation} from '../../src/geocoding/resolveLocation.js';

function buildRecord(overrides: Partial<PostcodeRecord> = {}): PostcodeRecord {
  return {
    postcode: 'M1 1AE',
    authorityCode: 'E08000003',
    regionCode: 'E12000002',
    easting: 384_756,
    northing: 398_553,
    ...overrides,
  };
}

describe('convertGridReference', () => {
  it.each([
    [529_090, 179_645, 51.501009, -0.141588],
    [447_759, 1_141_280, 60.153222, -1.141595],
  ])('converts easting %i and northing %i', (easting, northing, lat, lng) => {
    expect(convertGridReference(easting, northing)).toEqual({
      lat: expect.closeTo(lat, 4),
      lng: expect.closeTo(lng, 4),
    });
  });
});

describe('resolveLocation', () => {
  it.each([
    ['M20 2LW', 'england', ['E08000003', 'E12000002', 'E92000001'], true],
    ['CF10 3NB', 'wales', ['W06000015', 'W92000004'], true],
    ['ZE1 0AA', 'scotland', ['S12000027', 'S92000003'], false],
  ])('locates %s from the bundled sectors', (postcode, country, areaCodes, hasSalesCoverage) => {
    const coordinates = {lat: expect.any(Number), lng: expect.any(Number)};

    expect(resolveLocation(postcode)).toEqual({coordinates, country, areaCodes, hasSalesCoverage});
  });

  it.each([
    ['BT7 1NN', 'northernIreland', ['N92000002'], false],
    ['JE1 0BD', null, [], false],
    ['ZZ9 9ZZ', null, ['K02000001'], true],
  ])('does not locate %s', (postcode, country, areaCodes, hasSalesCoverage) => {
    expect(resolveLocation(postcode)).toEqual({
      coordinates: null,
      country,
      areaCodes,
      hasSalesCoverage,
    });
  });

  it('prefers an imported postcode to its sector', () => {
    expect(resolveLocation('M1 1AE', buildRecord({authorityCode: 'E08000006'}))).toMatchObject({
      coordinates: {lat: 53.48347, lng: -2.23118},
      areaCodes: ['E08000006', 'E12000002', 'E92000001'],
    });
  });

  it('uses the sector for an imported postcode without coordinates or an authority', () => {
    const record = buildRecord({authorityCode: null, easting: null, northing: null});

    expect(resolveLocation('M1 1AE', record)).toEqual(resolveLocation('M1 1AE'));
  });

  it("replaces Sheffield's former authority code", () => {
    const record = buildRecord({postcode: 'S1 2HH', authorityCode: 'E08000019'});

    expect(resolveLocation('S1 2HH', record).areaCodes[0]).toBe('E08000039');
  });
});

describe('computeSectorCentroids', () => {
  it('averages the postcodes that have coordinates', () => {
    const centroids = computeSectorCentroids([
      buildRecord({easting: 384_656}),
      buildRecord({easting: 384_856}),
      buildRecord({easting: null, northing: null}),
    ]);

    expect(centroids).toMatchObject([{sector: 'M1 1', lat: 53.48347, lng: -2.23118}]);
  });

  it('assigns the authority that contains most postcodes', () => {
    const records = [buildRecord({authorityCode: 'E08000006'}), buildRecord(), buildRecord()];

    expect(computeSectorCentroids(records)).toMatchObject([{authorityCode: 'E08000003'}]);
  });
});
