import { screen } from '@testing-library/react-native';
import { chooseOption, launchApp, press } from '../../support/appDriver';
import { openFromMore, queryHeading, typeQuery } from './referenceDriver';

describe('warning lights', () => {
  const describeLight = query => typeQuery('Describe the light', query);

  beforeEach(() => openFromMore('Warning lights'));

  test('the list starts with the lights that mean stop', () => {
    expect(
      screen.getByText('Pull over as soon as it is safe'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Brake system')).toBeOnTheScreen();
  });

  test('the severity filter hides the other lights', async () => {
    await chooseOption('Info');

    expect(screen.getByText('Ready to drive')).toBeOnTheScreen();
    expect(screen.queryByText('Brake system')).toBeNull();
  });

  test('a description finds a light of another severity than the filter', async () => {
    await chooseOption('Stop');

    await describeLight('turtle');

    expect(screen.getByText('Limited power')).toBeOnTheScreen();
    expect(screen.queryByText('Brake system')).toBeNull();
  });

  test('no match offers the grid of all symbols', async () => {
    await describeLight('xylophone');

    await press('Show all symbols');

    expect(queryHeading('Amber or yellow')).toBeOnTheScreen();
  });

  test('a symbol of the grid opens its meaning and steps', async () => {
    await press('Show as a grid');

    await press(/^Limited power, Caution/);

    expect(screen.getByText(/^The car has cut its power/)).toBeOnTheScreen();
    expect(screen.getByText(/^Expect slow acceleration/)).toBeOnTheScreen();
  });

  test('a light says that the manual comes first', async () => {
    await press('Brake system');

    expect(
      screen.getByText('Your car’s message and manual come first'),
    ).toBeOnTheScreen();
  });

  test('a light links to the same symbol in another color', async () => {
    await press('Brake system');

    await press('Brake assist fault');

    expect(screen.getByText(/^The brake booster/)).toBeOnTheScreen();
  });
});

describe('connectors', () => {
  const countCards = () => screen.getAllByText('Typical power').length;

  beforeEach(() => openFromMore('Connectors'));

  test('all seven cards are shown', () => {
    expect(countCards()).toBe(7);
  });

  test('a region shows only its connectors', async () => {
    await chooseOption('India');

    expect(countCards()).toBe(2);
    expect(queryHeading('CCS2')).toBeOnTheScreen();
  });

  test('a face shows only its card', async () => {
    await chooseOption('CHAdeMO');

    expect(countCards()).toBe(1);
    expect(screen.getByText('DC only')).toBeOnTheScreen();
  });

  test('a region clears the selection of a connector', async () => {
    await chooseOption('NACS');

    await chooseOption('China');

    expect(queryHeading('GB/T')).toBeOnTheScreen();
  });
});

describe('help on the road', () => {
  test('a checklist is two taps from Home', async () => {
    await launchApp();

    await press(/Help on the road/);
    await press('Cable is stuck');

    expect(screen.getByText('Push, then pull.')).toBeOnTheScreen();
  });

  test('a link to another checklist opens it as a checklist', async () => {
    await openFromMore('Help on the road');
    await press('Charger won’t start');

    await press('what to do when nearly empty', 'link');

    expect(queryHeading('Battery is nearly empty')).toBeOnTheScreen();
  });

  test('a term of a checklist opens its definition', async () => {
    await openFromMore('Help on the road');
    await press('Cable is stuck');

    await press(/charge port/, 'link');

    expect(queryHeading('Charge port')).toBeOnTheScreen();
  });
});
