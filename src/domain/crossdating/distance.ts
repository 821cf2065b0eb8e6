'worklet';

import type { Coordinates } from '../region';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A location as a unit vector from the centre of the Earth. */
export type Point = { x: number; y: number; z: number };

/** Null unless both coordinates are known. */
export function getCoordinates(site: {
  lat: number | null;
  lon: number | null;
}): Coordinates | null {
  return site.lat === null || site.lon === null ? null : { lat: site.lat, lon: site.lon };
}

export function toPoint({ lat, lon }: Coordinates): Point {
  const radius = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: radius * Math.cos(lon * RADIANS_PER_DEGREE),
    y: radius * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Rises with the distance, and is cheaper where only the order matters. */
export function computeSquaredChord(from: Point, to: Point): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  return x * x + y * y + z * z;
}

export function computePointDistanceKm(from: Point, to: Point): number {
  const halfChord = Math.sqrt(computeSquaredChord(from, to)) / 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(halfChord < 1 ? halfChord : 1);
}

/** Great-circle distance. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  return computePointDistanceKm(toPoint(from), toPoint(to));
}
