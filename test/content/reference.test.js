import ICON_GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { CONNECTOR_IMAGES } from '../../src/content/connectorImages';
import { CONNECTORS, CONNECTOR_REGIONS } from '../../src/content/connectors';
import { GALLERY_IMAGES } from '../../src/content/galleryImages';
import { findSection, findSectionByImage } from '../../src/content/guide';
import { ROAD_HELP_TOPICS } from '../../src/content/roadHelp';
import {
  SEVERITIES,
  SYMBOL_COLORS,
  WARNING_LIGHTS,
} from '../../src/content/warningLights';
import { WARNING_SYMBOLS } from '../../src/content/warningSymbols';

const listFailingIds = (records, isValid) =>
  records.filter(record => !isValid(record)).map(({ id }) => id);

describe('warning lights', () => {
  test('there are at least 36, with distinct IDs', () => {
    const idCount = new Set(WARNING_LIGHTS.map(({ id }) => id)).size;

    expect(idCount).toBe(WARNING_LIGHTS.length);
    expect(idCount).toBeGreaterThanOrEqual(36);
  });

  test('no two share both symbol and color', () => {
    const keys = WARNING_LIGHTS.map(
      ({ imageId, color }) =>
        `${WARNING_SYMBOLS[imageId].icon ?? imageId} ${color}`,
    );

    expect(new Set(keys).size).toBe(keys.length);
  });

  test.each([
    ['a known severity', light => light.severity in SEVERITIES],
    ['a known color', light => light.color in SYMBOL_COLORS],
    [
      'a meaning, an action and steps',
      light => light.meaning && light.action && light.steps.length > 0,
    ],
    ['a section of the guide', light => findSection(light.sectionId)],
    [
      'a drawing or a glyph',
      ({ imageId }) =>
        WARNING_SYMBOLS[imageId].asset ||
        WARNING_SYMBOLS[imageId].icon in ICON_GLYPHS,
    ],
    [
      'its color in its appearance',
      ({ color, appearance }) =>
        color === 'white' || appearance.includes(color),
    ],
  ])('each has %s', (_, isValid) => {
    expect(listFailingIds(WARNING_LIGHTS, isValid)).toEqual([]);
  });
});

describe('connectors', () => {
  test('the seven standards are present', () => {
    expect(CONNECTORS.map(({ shortName }) => shortName)).toEqual([
      'Type 1',
      'Type 2',
      'CCS1',
      'CCS2',
      'NACS',
      'CHAdeMO',
      'GB/T',
    ]);
  });

  test('the region filter has exactly the regions in use', () => {
    expect(new Set(CONNECTORS.flatMap(({ regions }) => regions))).toEqual(
      new Set(CONNECTOR_REGIONS),
    );
  });

  test.each([
    ['a drawing', ({ imageId }) => CONNECTOR_IMAGES[imageId]],
    [
      'a known current',
      ({ current }) => ['AC', 'DC', 'both'].includes(current),
    ],
    [
      'its typicalMaxKw in its power text',
      ({ typicalPower, typicalMaxKw }) =>
        typicalPower.includes(`${typicalMaxKw} kW`),
    ],
    ['the inlets that it fits', ({ fits }) => fits.includes('inlet')],
  ])('each has %s', (_, isValid) => {
    expect(listFailingIds(CONNECTORS, isValid)).toEqual([]);
  });
});

test.each(ROAD_HELP_TOPICS)(
  'the section $sectionId is a checklist of 5 to 8 steps',
  ({ sectionId }) => {
    const stepCount = findSection(sectionId).body.match(/^\d\. /gm).length;

    expect(stepCount).toBeGreaterThanOrEqual(5);
    expect(stepCount).toBeLessThanOrEqual(8);
  },
);

test('every gallery image has a section to link to', () => {
  expect(
    listFailingIds(GALLERY_IMAGES, ({ id }) => findSectionByImage(id)),
  ).toEqual([]);
});
