/**
 * Maps a warning light's `imageId` to either a Material Design Icons glyph name
 * (`icon`) or a white-on-transparent PNG (`asset`). Both are tinted with the
 * light's `color`, so lights of different colors can share a symbol.
 */
export const WARNING_SYMBOLS = {
  abs: { icon: 'car-brake-abs' },
  airbag: { icon: 'airbag' },
  'auto-hold': { asset: require('../../assets/images/lights/auto-hold.png') },
  'brake-alert': { icon: 'car-brake-alert' },
  'brake-wear': { icon: 'car-brake-worn-linings' },
  'charging-fault': {
    asset: require('../../assets/images/lights/charging-fault.png'),
  },
  'coolant-temperature': { icon: 'coolant-temperature' },
  'cruise-control': { icon: 'car-cruise-control' },
  'door-open': { asset: require('../../assets/images/lights/door-open.png') },
  'ev-system': { asset: require('../../assets/images/lights/ev-system.png') },
  'forward-collision': {
    asset: require('../../assets/images/lights/forward-collision.png'),
  },
  'front-fog': { asset: require('../../assets/images/lights/front-fog.png') },
  'hands-on-wheel': {
    asset: require('../../assets/images/lights/hands-on-wheel.png'),
  },
  'high-beam': { icon: 'car-light-high' },
  'hood-open': { asset: require('../../assets/images/lights/hood-open.png') },
  key: { icon: 'key-alert' },
  'lane-assist': {
    asset: require('../../assets/images/lights/lane-assist.png'),
  },
  'light-fault': { icon: 'car-light-alert' },
  'low-beam': { icon: 'car-light-dimmed' },
  'low-charge': { icon: 'ev-station' },
  'master-warning': { icon: 'alert-outline' },
  'parking-brake': { icon: 'car-brake-parking' },
  'parking-brake-fault': {
    asset: require('../../assets/images/lights/parking-brake-fault.png'),
  },
  'parking-lights': { icon: 'car-parking-lights' },
  'pedestrian-sound': {
    asset: require('../../assets/images/lights/pedestrian-sound.png'),
  },
  plug: { icon: 'power-plug' },
  'power-steering': {
    asset: require('../../assets/images/lights/power-steering.png'),
  },
  ready: { asset: require('../../assets/images/lights/ready.png') },
  'rear-fog': { asset: require('../../assets/images/lights/rear-fog.png') },
  'regeneration-limited': {
    asset: require('../../assets/images/lights/regeneration-limited.png'),
  },
  'seat-belt': { icon: 'seatbelt' },
  service: { icon: 'car-wrench' },
  'shift-control': {
    asset: require('../../assets/images/lights/shift-control.png'),
  },
  snowflake: { icon: 'snowflake' },
  'stability-control': { icon: 'car-traction-control' },
  'stability-control-off': {
    asset: require('../../assets/images/lights/stability-control-off.png'),
  },
  'tire-pressure': { icon: 'car-tire-alert' },
  'traction-battery-fault': {
    asset: require('../../assets/images/lights/traction-battery-fault.png'),
  },
  'traction-battery-temperature': {
    asset: require('../../assets/images/lights/traction-battery-temperature.png'),
  },
  turtle: { icon: 'tortoise' },
  'twelve-volt-battery': { icon: 'car-battery' },
  'washer-fluid': { icon: 'wiper-wash' },
};
