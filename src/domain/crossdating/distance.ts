'worklet';

import type { Coordinates } from '../region';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Null unless both coordinates are known. */
export function getCoordinates(site: {
  lat: number | null;
  lon: number | null;
}): Coordinates | null {
  return site.lat === null || site.lon === null ? null : { lat: site.lat, lon: site.lon };
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosines * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
