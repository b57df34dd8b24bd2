import fc from 'fast-check';
import {projectToWorld} from '../../src/domain/mapCamera';
import {clusterLocations, selectVisibleClusters} from '../../src/domain/mapClusters';

const LEEDS = {lat: 53.8, lng: -1.55};
const BRADFORD = {lat: 53.79, lng: -1.75};
const BRISTOL = {lat: 51.45, lng: -2.59};

const locationsArbitrary = fc.array(
  fc.record({
    lat: fc.double({min: 50, max: 56, noNaN: true}),
    lng: fc.double({min: -5, max: 2, noNaN: true}),
  }),
  {size: 'medium'},
);
const zoomArbitrary = fc.integer({min: 3, max: 10});

describe('clusterLocations', () => {
  it('groups locations whose markers would overlap', () => {
    expect(clusterLocations([LEEDS, BRISTOL, BRADFORD], 5)).toEqual([[LEEDS, BRADFORD], [BRISTOL]]);
  });

  it('separates the same locations at a closer zoom', () => {
    expect(clusterLocations([LEEDS, BRADFORD], 10)).toEqual([[LEEDS], [BRADFORD]]);
  });

  it('groups identical locations at any zoom', () => {
    expect(clusterLocations([LEEDS, LEEDS], 22)).toEqual([[LEEDS, LEEDS]]);
  });

  it('puts every location in exactly one cluster', () => {
    fc.assert(
      fc.property(locationsArbitrary, zoomArbitrary, (locations, zoom) => {
        const members = clusterLocations(locations, zoom).flat();

        expect(members).toHaveLength(locations.length);
        expect(new Set(members).size).toBe(locations.length);
      }),
      {seed: 1},
    );
  });

  it('leaves no two markers overlapping', () => {
    fc.assert(
      fc.property(locationsArbitrary, zoomArbitrary, (locations, zoom) => {
        const points = clusterLocations(locations, zoom).map(([first]) =>
          projectToWorld(first, zoom),
        );
        const overlappingPoints = points.filter(a =>
          points.some(b => a !== b && Math.abs(a.x - b.x) < 72 && Math.abs(a.y - b.y) < 44),
        );

        expect(overlappingPoints).toEqual([]);
      }),
      {seed: 1},
    );
  });
});

describe('selectVisibleClusters', () => {
  it('omits clusters outside the view', () => {
    const camera = {...LEEDS, zoom: 8};

    expect(
      selectVisibleClusters([[LEEDS], [BRADFORD], [BRISTOL]], camera, {width: 390, height: 400}),
    ).toEqual([[LEEDS], [BRADFORD]]);
  });
});
