/** The first entry whose pattern matches the item's name decides its icon. */
const ICON_RULES = [
  { pattern: /\b(tires?|tyres?|wheels?|alignment)\b/i, icon: 'tire' },
  { pattern: /\bfilters?\b/i, icon: 'air-filter' },
  { pattern: /\bbrakes?\b/i, icon: 'car-brake-fluid-level' },
  { pattern: /\b(wipers?|washer)\b/i, icon: 'wiper' },
  { pattern: /\bcoolant\b/i, icon: 'car-coolant-level' },
  { pattern: /\bbattery\b/i, icon: 'car-battery' },
];

export function getItemIcon({ name }) {
  return ICON_RULES.find(({ pattern }) => pattern.test(name))?.icon ?? 'wrench';
}
