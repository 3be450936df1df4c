const { fillFields, openTab, press } = require('../../dev/browser');
const { setUpBrowser } = require('./support/setUpBrowser');

const PROGRESS_SAVE_TIME_MS = 500;

const { openApp } = setUpBrowser();

function readVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().innerText();
}

test('a vehicle, a charge and reading progress are found again after a reload', async () => {
  const page = await openApp();

  await press(page, 'Add your EV');
  await fillFields(page, {
    Make: 'Kia',
    Model: 'EV6',
    Year: '2024',
    'Usable battery': '75',
    'Rated range': '300',
    'AC limit': '11',
    'DC limit': '230',
  });
  await press(page, 'Save vehicle');

  await press(page, 'Price a charge');
  await fillFields(page, { 'Electricity price': '0.15' });
  expect(await readVisibleText(page, /^\$\d+\.\d\d$/)).toBe('$7.50');
  await press(page, 'Back');

  await press(page, 'Log a charge');
  await fillFields(page, { Energy: '50', Cost: '7,50' });
  await press(page, 'Save charge');

  await openTab(page, 'Guide');
  await press(page, 'How an EV works');
  await page
    .getByRole('button', { name: /^Bookmark/ })
    .first()
    .hover();
  for (let step = 0; step < 8; step += 1) {
    await page.mouse.wheel(0, 300);
    await page.waitForTimeout(50);
  }
  await press(page, 'Back');
  await page.waitForTimeout(PROGRESS_SAVE_TIME_MS);

  await page.reload();

  expect(await page.getByRole('heading').first().innerText()).toBe('EV6');
  expect(await readVisibleText(page, /saved vs gas/)).toBe(
    '$13.83 saved vs gas',
  );
  expect(await readVisibleText(page, /^Continue reading/)).toMatch(
    /· [1-9]\d%$/,
  );
});
