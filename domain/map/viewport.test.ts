import { getRegionAbovePreview } from './viewport';

const REGION = { lat: 40, lng: -87, latDelta: 1, lngDelta: 0.5 };

describe('getRegionAbovePreview', () => {
  it('lifts a point from the lower half to above the centre', () => {
    expect(getRegionAbovePreview(REGION, { lat: 39.7, lng: -87 }).lat).toBeCloseTo(39.62);
  });

  it('returns null for a point that the preview does not cover', () => {
    expect(getRegionAbovePreview(REGION, { lat: 40.2, lng: -87 })).toBeNull();
  });
});
