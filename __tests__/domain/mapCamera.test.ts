import {fitCamera, projectToView, projectToWorld} from '../../src/domain/mapCamera';

const LEEDS = {lat: 53.8, lng: -1.55};
const BRISTOL = {lat: 51.45, lng: -2.59};
const NORWICH = {lat: 52.63, lng: 1.3};
const VIEW = {
  size: {width: 390, height: 400},
  padding: {top: 100, bottom: 60, horizontal: 50},
  maxZoom: 14,
};

describe('projectToWorld', () => {
  it('uses Web Mercator with a 512-point world at zoom 0', () => {
    expect(projectToWorld({lat: 66.51326, lng: 90}, 0)).toEqual({
      x: 384,
      y: expect.closeTo(128, 3),
    });
  });
});

describe('fitCamera', () => {
  it('fills the padded height for a north-south portfolio', () => {
    const camera = fitCamera([LEEDS, BRISTOL], VIEW);

    expect(projectToView(LEEDS, camera, VIEW.size).y).toBeCloseTo(100);
    expect(projectToView(BRISTOL, camera, VIEW.size).y).toBeCloseTo(340);
  });

  it('fills the padded width for an east-west portfolio', () => {
    const camera = fitCamera([BRISTOL, NORWICH], VIEW);

    expect(projectToView(BRISTOL, camera, VIEW.size).x).toBeCloseTo(50);
    expect(projectToView(NORWICH, camera, VIEW.size).x).toBeCloseTo(340);
  });

  it('stops at maxZoom for a single location', () => {
    expect(fitCamera([LEEDS], VIEW).zoom).toBe(14);
  });

  it('shows the UK without locations', () => {
    expect(fitCamera([], VIEW)).toEqual({lat: 54.6, lng: -3.4, zoom: 3.8});
  });

  it('returns a finite camera when the padding exceeds the view', () => {
    const camera = fitCamera([LEEDS, BRISTOL], {...VIEW, size: {width: 80, height: 80}});

    expect(Object.values(camera).map(Number.isFinite)).toEqual([true, true, true]);
  });
});
