import {clusterLocations} from '../../src/domain/mapClusters';
import {layOutMarkers} from '../../src/domain/mapMarkers';

// At this zoom, one degree of longitude is 100 points.
const camera = {lat: 53, lng: 0, zoom: Math.log2(36_000 / 512)};
const size = {width: 400, height: 400};

/** Lays out locations on one latitude, and returns whether each marker is expanded. */
function getExpansions(lngs: number[]): boolean[] {
  const clusters = clusterLocations(
    lngs.map(lng => ({lat: 53, lng})),
    camera.zoom,
  );
  return layOutMarkers(clusters, {camera, size}).map(marker => marker.isExpanded);
}

describe('layOutMarkers', () => {
  it('expands three locations at one position', () => {
    expect(getExpansions([0, 0, 0])).toEqual([true]);
  });

  it('collapses four locations at one position', () => {
    expect(getExpansions([0, 0, 0, 0])).toEqual([false]);
  });

  it('collapses a cluster that would cover its neighbour', () => {
    expect(getExpansions([0, 0, 1])).toEqual([false, true]);
  });

  it('expands only the first of two clusters that need the same space', () => {
    expect(getExpansions([0, 0, 1.2, 1.2])).toEqual([true, false]);
  });

  it('collapses a cluster that would cross the edge of the view', () => {
    expect(getExpansions([1.5, 1.5])).toEqual([false]);
  });

  it('expands a single location at the edge of the view', () => {
    expect(getExpansions([2])).toEqual([true]);
  });
});
