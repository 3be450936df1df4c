import { getHeadline, openCalculator } from '../screens/Tools/calculatorDriver';
import { fillFields } from '../support/appDriver';

test('check 3: 75 kWh from 20% to 80% at 0.15 costs 7.50', async () => {
  await openCalculator('Charging cost', {});

  await fillFields({
    'Usable battery': '75',
    Start: '20',
    Target: '80',
    'Electricity price': '0.15',
  });

  expect(getHeadline()).toHaveTextContent(/\$7\.50$/);
});
