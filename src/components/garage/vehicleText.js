import { formatDistance } from '../../domain/units';
import { formatKwh, formatTrimmedNumber } from '../../utils/formatNumber';

export function describeVehicle({ year, make, model, odometer }, distanceUnit) {
  return `${year} ${make} ${model} · ${formatDistance(odometer, distanceUnit)}`;
}

/** Returns the figures of a FigureRow. */
export function listVehicleSpecs(vehicle, distanceUnit) {
  return [
    { value: formatKwh(vehicle.usableBatteryKwh), label: 'usable' },
    { value: formatDistance(vehicle.ratedRange, distanceUnit), label: 'rated' },
    {
      value: `${formatTrimmedNumber(vehicle.onboardChargerKw)} kW`,
      label: 'AC',
    },
    { value: `${formatTrimmedNumber(vehicle.maxDcKw)} kW`, label: 'DC' },
  ];
}
