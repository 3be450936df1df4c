import connectors from './connectors.json';

export const CONNECTORS = connectors;

export const CONNECTOR_REGIONS = [
  'North America',
  'Europe',
  'UK',
  'Australia and New Zealand',
  'Japan',
  'South Korea',
  'China',
  'India',
];
