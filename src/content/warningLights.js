import warningLights from './warningLights.json';

export const WARNING_LIGHTS = warningLights;

/** Most urgent first. A light's color does not imply its severity. */
export const SEVERITIES = {
  stop: {
    label: 'Stop',
    advice: 'Pull over as soon as it is safe',
    icon: 'alert-octagon',
    tone: 'error',
  },
  caution: {
    label: 'Caution',
    advice: 'Take care and check it soon',
    icon: 'alert',
    tone: 'warning',
  },
  info: {
    label: 'Info',
    advice: 'A status or a reminder',
    icon: 'information',
    tone: 'neutral',
  },
};

export const SYMBOL_COLORS = {
  red: { label: 'Red', token: 'lightRed' },
  amber: { label: 'Amber or yellow', token: 'lightAmber' },
  green: { label: 'Green', token: 'lightGreen' },
  blue: { label: 'Blue', token: 'lightBlue' },
  white: { label: 'White or gray', token: 'lightWhite' },
};

export function findWarningLight(lightId) {
  return WARNING_LIGHTS.find(light => light.id === lightId);
}

/** Returns the other lights that have the symbol of `light`. */
export function listLightsWithSameSymbol(light) {
  return WARNING_LIGHTS.filter(
    ({ id, imageId }) => imageId === light.imageId && id !== light.id,
  );
}
