/** The link shown for each `screen` value of a roadmap step, which is a route name. */
export const ROADMAP_SCREENS = {
  VehicleEdit: { label: 'Add your EV', icon: 'car-electric-outline' },
  GarageTab: { label: 'Open your garage', icon: 'garage-variant', isTab: true },
  WarningLights: { label: 'Warning lights', icon: 'car-brake-alert' },
  Connectors: { label: 'Connectors', icon: 'ev-plug-ccs2' },
  RoadHelp: { label: 'Help on the road', icon: 'lifebuoy' },
  Backup: { label: 'Back up your data', icon: 'content-save-outline' },
};
