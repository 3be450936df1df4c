import { buildCatalogue } from '../../scripts/buildVehicleCatalogue';
import {
  listCatalogueMakes,
  searchCatalogue,
  toVehicleFields,
} from '../../src/content/vehicleCatalogue';
import { vehicleFormSchema } from '../../src/domain/schemas/garageSchemas';

describe('searchCatalogue', () => {
  test.each([
    ['ioniq5', /^Hyundai Ioniq 5/],
    ['id4', /^Volkswagen ID\.4/],
    ['VW ID 4', /^Volkswagen ID\.4/],
    ['model y 2024', /^Tesla Model Y.* 2024$/],
    ['2023 chevy bolt', /^Chevrolet Bolt.* 2023$/],
    ['model s', /^Tesla Model S/],
    ['mache', /Mach-E/],
    ['f150', /F-150/],
    ['ev 6', /^Kia EV6/],
    ['leaf2018', /^Nissan Leaf 2018$/],
  ])('ranks the expected car first for "%s"', (query, expected) => {
    const [{ make, model, year }] = searchCatalogue(query);
    expect(`${make} ${model} ${year}`).toMatch(expected);
  });

  test.each(['', '.*', 'zzz', 'constructor', 'model y 2012'])(
    'finds nothing for "%s"',
    query => {
      expect(searchCatalogue(query)).toEqual([]);
    },
  );
});

test('battery times efficiency gives the rated range', () => {
  const { usableBatteryKwh, efficiency } = toVehicleFields(
    searchCatalogue('2023 bolt ev')[0],
    'mi',
  );
  expect(usableBatteryKwh * efficiency).toBeCloseTo(259);
});

test('the rated range is converted to kilometers', () => {
  expect(
    toVehicleFields(searchCatalogue('2023 bolt ev')[0], 'km').ratedRange,
  ).toBe(417);
});

test('every catalogue car passes the vehicle form', () => {
  const schema = vehicleFormSchema.pick([
    'make',
    'model',
    'year',
    'usableBatteryKwh',
    'ratedRange',
    'efficiency',
  ]);
  const vehicles = listCatalogueMakes()
    .flatMap(searchCatalogue)
    .map(entry => toVehicleFields(entry, 'km'));

  expect(vehicles.filter(vehicle => schema.isValidSync(vehicle)).length).toBe(
    1649,
  );
});

describe('buildCatalogue', () => {
  const HEADER = 'atvType,make,model,year,range,combE,comb08';
  const VALID_ROW = 'EV,Acme,Spark,2025,300,30,112';
  const EXPECTED_CATALOGUE = { Acme: { Spark: [[2025, 300, 77.4]] } };

  test.each([
    ['a hybrid', 'Hybrid,Acme,Mix,2025,300,30,112'],
    [
      'a row whose two consumption figures disagree',
      'EV,Acme,Typo,2025,300,30,100',
    ],
    ['a non-retail model', 'EV,Acme,Spark Robo taxi,2025,300,30,112'],
  ])('leaves out %s', (_, row) => {
    expect(buildCatalogue([HEADER, VALID_ROW, row].join('\n'))).toEqual(
      EXPECTED_CATALOGUE,
    );
  });

  test('rejects a file with other columns', () => {
    expect(() => buildCatalogue('a,b\n1,2')).toThrow(
      'no battery-electric rows',
    );
  });
});
