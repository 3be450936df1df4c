/** Returns the totals of `trips`. `efficiency` is total distance ÷ total kWh, or null without trips. */
export function sumTrips(trips) {
  let distance = 0;
  let kwhUsed = 0;
  for (const trip of trips) {
    distance += trip.distance;
    kwhUsed += trip.kwhUsed;
  }
  return {
    tripCount: trips.length,
    distance,
    kwhUsed,
    efficiency: trips.length > 0 ? distance / kwhUsed : null,
  };
}
