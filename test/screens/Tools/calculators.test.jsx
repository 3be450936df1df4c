import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  chooseOption,
  fillFields,
  press,
  waitUntilSettled,
} from '../../support/appDriver';
import { buildVehicle } from '../../support/records';
import { getHeadline, openCalculator } from './calculatorDriver';

const METRIC_DATA = {
  settings: {
    distanceUnit: 'km',
    volumeUnit: 'L',
    temperatureUnit: 'C',
    currency: 'CHF',
    elecPrice: 0.3,
    gasPrice: 1.8,
    gasEfficiency: 6,
  },
  vehicles: [buildVehicle({ efficiency: 6, ratedRange: 450 })],
};

test('Charging cost labels both energies', async () => {
  await openCalculator('Charging cost');

  expect(screen.root).toHaveTextContent(
    /45 kWhinto battery50 kWhfrom the wall/,
  );
});

describe('Charging time', () => {
  test('a preset above the limit of the car names that limit', async () => {
    await openCalculator('Charging time');

    await press('19.2 kW');

    expect(getHeadline()).toHaveTextContent(/4 hr 33 min$/);
    expect(screen.getByText('limited by the car')).toBeOnTheScreen();
  });

  test('the finish time follows the clock', async () => {
    await openCalculator('Charging time');
    await press('11 kW');

    await advanceTime(2 * 60_000);

    expect(screen.getByText('4:35 PM')).toBeOnTheScreen();
  });

  test('DC warns about the taper with the longer time', async () => {
    await openCalculator('Charging time', {
      vehicles: [buildVehicle({ maxDcKw: 250 })],
    });

    await chooseOption('DC fast');
    await fillFields({ 'Charger power': '350', Start: '10' });

    expect(getHeadline()).toHaveTextContent(/14 min$/);
    expect(screen.getByText(/Allow about 20 min/)).toBeOnTheScreen();
  });
});

describe('Charge limit', () => {
  test('a day of 85% needs more than the limit', async () => {
    await openCalculator('Charge limit');

    await fillFields({ 'Distance a day': '255' });

    expect(
      screen.getByText(/^Needs more than the 80% limit/),
    ).toBeOnTheScreen();
  });

  test('an LFP vehicle has a limit of 100%', async () => {
    await openCalculator('Charge limit', {
      vehicles: [buildVehicle({ hasLfpBattery: true })],
    });

    expect(
      screen.getByText(/^Fits within the 100% limit with/),
    ).toBeOnTheScreen();
  });
});

describe('Real range', () => {
  test('the sign button makes the temperature negative', async () => {
    await openCalculator('Real range', METRIC_DATA);
    await fillFields({ Temperature: '10', Speed: '80' });

    await press('Switch between plus and minus');

    expect(getHeadline()).toHaveTextContent(/293 km$/);
  });

  test('extreme cold adds a note', async () => {
    await openCalculator('Real range');

    await fillFields({ Temperature: '0' });

    expect(
      screen.getByText('Below 14°F, range may be lower still.'),
    ).toBeOnTheScreen();
  });
});

describe('Road trip', () => {
  test('a stop shows its levels, time and cost', async () => {
    await openCalculator('Road trip');

    expect(screen.getByText('10% to 80% · 23 min · $29.17')).toBeOnTheScreen();
  });

  test('thousands of stops take three rows', async () => {
    await openCalculator('Road trip');

    await fillFields({ 'Trip distance': '140,018', 'Usable battery': '5' });

    expect(getHeadline()).toHaveTextContent(/10,000 stops$/);
    expect(screen.getAllByText(/^Stops? \d/)).toHaveLength(3);
  });
});

describe('EV vs gas', () => {
  test('metric units and CHF give a saving of 870 and no dollar sign', async () => {
    await openCalculator('EV vs gas', METRIC_DATA);

    expect(getHeadline()).toHaveTextContent(/CHF\s870\.00$/);
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test('km/kWh is also shown as kWh/100 km', async () => {
    await openCalculator('EV vs gas', METRIC_DATA);

    expect(screen.getByText('16.7 kWh/100 km')).toBeOnTheScreen();
  });

  test('a negative saving reads as a higher cost', async () => {
    await openCalculator('EV vs gas');

    await fillFields({ 'Share of public charging': '100' });

    expect(
      screen.getByText('The EV costs $220.00 a year more than gas.'),
    ).toBeOnTheScreen();
  });
});

describe('Total cost', () => {
  const data = { vehicles: [buildVehicle({ purchasePrice: 40_000 })] };

  test('the default total is the price plus five years of electricity', async () => {
    await openCalculator('Total cost', data);

    expect(getHeadline()).toHaveTextContent(/\$42,700$/);
  });

  test('the incentive cannot exceed the price', async () => {
    await openCalculator('Total cost', data);

    await fillFields({ Incentive: '40,001' });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter no more than the price',
    );
  });

  test('a gas car price adds the break-even year', async () => {
    await openCalculator('Total cost', data);

    await fillFields({ 'Gas car price': '35000' });

    expect(screen.getByText('The EV breaks even in year 7.')).toBeOnTheScreen();
  });
});

describe('Level 2 payback', () => {
  test('the defaults pay back in 15.6 months', async () => {
    await openCalculator('Level 2 payback', {});

    expect(getHeadline()).toHaveTextContent(/15\.6 months$/);
  });

  test('equal prices read "No payback"', async () => {
    await openCalculator('Level 2 payback');

    await fillFields({ 'Public price': '0.18' });

    expect(getHeadline()).toHaveTextContent(/No payback$/);
  });
});

describe('Battery degradation', () => {
  test('the capacity needs no vehicle', async () => {
    await openCalculator('Battery degradation', {});

    expect(getHeadline()).toHaveTextContent(/84\.7%$/);
  });

  test.each([
    [0, '1', /97\.0%$/],
    [318, '15', /78\.5%$/],
  ])(
    'a touch at x = %d selects year %s',
    async (locationX, expectedYear, expectedHeadline) => {
      await openCalculator('Battery degradation');

      fireEvent(
        screen.getByRole('img', { name: /^Capacity goes/ }),
        'responderRelease',
        { nativeEvent: { locationX } },
      );
      await waitUntilSettled();

      expect(screen.getByLabelText('Years')).toHaveDisplayValue(expectedYear);
      expect(getHeadline()).toHaveTextContent(expectedHeadline);
    },
  );
});
