import type { Coordinates } from '@/common/services/deviceServices';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

function calculateHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeFactor =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    calculateHaversine(to.lat - from.lat) + latitudeFactor * calculateHaversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function sortByDistance<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
): Item[] {
  return items
    .map((item) => ({ item, distanceKm: calculateDistanceKm(origin, item) }))
    .sort((left, right) => left.distanceKm - right.distanceKm)
    .map(({ item }) => item);
}
