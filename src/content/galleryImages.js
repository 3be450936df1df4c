import GALLERY_CAPTIONS from './galleryCaptions.json';

const ASSETS_BY_ID = {
  'ev-cutaway': require('../../assets/images/guide/ev-cutaway.png'),
  'power-and-energy': require('../../assets/images/guide/power-and-energy.png'),
  'usable-capacity': require('../../assets/images/guide/usable-capacity.png'),
  'regeneration-flow': require('../../assets/images/guide/regeneration-flow.png'),
  'ac-versus-dc': require('../../assets/images/guide/ac-versus-dc.png'),
  'charging-level-speeds': require('../../assets/images/guide/charging-level-speeds.png'),
  'slowest-limit': require('../../assets/images/guide/slowest-limit.png'),
  'taper-curve': require('../../assets/images/guide/taper-curve.png'),
  'home-charging': require('../../assets/images/guide/home-charging.png'),
  'home-circuit': require('../../assets/images/guide/home-circuit.png'),
  'extension-cord': require('../../assets/images/guide/extension-cord.png'),
  'off-peak-hours': require('../../assets/images/guide/off-peak-hours.png'),
  'public-charger-types': require('../../assets/images/guide/public-charger-types.png'),
  'public-charge-steps': require('../../assets/images/guide/public-charge-steps.png'),
  'shared-power': require('../../assets/images/guide/shared-power.png'),
  'cable-release': require('../../assets/images/guide/cable-release.png'),
  'test-cycles': require('../../assets/images/guide/test-cycles.png'),
  'range-by-speed': require('../../assets/images/guide/range-by-speed.png'),
  'range-factors': require('../../assets/images/guide/range-factors.png'),
  'range-by-temperature': require('../../assets/images/guide/range-by-temperature.png'),
  'heat-pump': require('../../assets/images/guide/heat-pump.png'),
  preconditioning: require('../../assets/images/guide/preconditioning.png'),
  'summer-parking': require('../../assets/images/guide/summer-parking.png'),
  'degradation-curve': require('../../assets/images/guide/degradation-curve.png'),
  'charge-limits': require('../../assets/images/guide/charge-limits.png'),
  'storage-charge': require('../../assets/images/guide/storage-charge.png'),
  'trip-legs': require('../../assets/images/guide/trip-legs.png'),
  'short-stops': require('../../assets/images/guide/short-stops.png'),
  'backup-charger': require('../../assets/images/guide/backup-charger.png'),
  'service-points': require('../../assets/images/guide/service-points.png'),
  'tire-rotation': require('../../assets/images/guide/tire-rotation.png'),
  'two-batteries': require('../../assets/images/guide/two-batteries.png'),
  'light-colors': require('../../assets/images/guide/light-colors.png'),
  'fire-distance': require('../../assets/images/guide/fire-distance.png'),
  'flatbed-tow': require('../../assets/images/guide/flatbed-tow.png'),
  'software-update': require('../../assets/images/guide/software-update.png'),
  'one-pedal': require('../../assets/images/guide/one-pedal.png'),
  'assistance-sensors': require('../../assets/images/guide/assistance-sensors.png'),
  'cost-per-distance': require('../../assets/images/guide/cost-per-distance.png'),
  'cost-stack': require('../../assets/images/guide/cost-stack.png'),
  'used-ev-checks': require('../../assets/images/guide/used-ev-checks.png'),
};

/**
 * The guide illustrations (350 x 220 points) in guide order. `caption` appears
 * under the image, and `description` is its text equivalent for screen readers.
 */
export const GALLERY_IMAGES = GALLERY_CAPTIONS.map(entry => ({
  ...entry,
  asset: ASSETS_BY_ID[entry.id],
}));

export const GUIDE_IMAGE_ASPECT_RATIO = 350 / 220;

export function findGalleryImage(imageId) {
  return GALLERY_IMAGES.find(image => image.id === imageId);
}
