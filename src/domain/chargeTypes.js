export const CHARGE_TYPES = {
  L1: { label: 'Level 1', icon: 'power-socket-us', tone: 'success' },
  L2: { label: 'Level 2', icon: 'ev-plug-type1', tone: 'neutral' },
  DCFC: { label: 'DC fast', icon: 'lightning-bolt', tone: 'warning' },
};

export const CHARGE_TYPE_OPTIONS = Object.entries(CHARGE_TYPES).map(
  ([value, { label }]) => ({
    value,
    label,
  }),
);
