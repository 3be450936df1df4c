const { press } = require('../../dev/browser');
const { SCENES } = require('../../dev/scenes');
const { setUpBrowser } = require('./support/setUpBrowser');
const { swipeRow } = require('./support/swipeRow');

const { openScenePage } = setUpBrowser();

function openNamedScene(name) {
  return openScenePage(SCENES.find(scene => scene.name === name));
}

async function deleteBySwipe(page, row) {
  await swipeRow(page, row);
  await page.getByLabel('Delete', { exact: true }).first().click();
}

test('a swipe deletes a trip', async () => {
  const page = await openNamedScene('trips-first');

  await deleteBySwipe(
    page,
    page.getByRole('button', { name: /°F .*mi\/kWh$/ }),
  );

  await page.getByText('Trip deleted').waitFor();
  expect(
    await page.getByRole('heading', { name: 'No trips yet' }).count(),
  ).toBe(1);
});

test('a swipe deletes a service record', async () => {
  const page = await openNamedScene('maintenance');
  await press(page, /^Tire rotation/);

  await deleteBySwipe(page, page.getByRole('button', { name: '$45.00' }));

  await page.getByText('Service record deleted').waitFor();
  expect(
    await page.getByRole('heading', { name: 'No service history' }).count(),
  ).toBe(1);
});

test('the row that replaces a deleted one opens on a press', async () => {
  const page = await openNamedScene('trips');
  const firstRow = page.getByRole('button', { name: /°F .*mi\/kWh$/ }).first();
  await firstRow.scrollIntoViewIfNeeded();
  await deleteBySwipe(page, firstRow);
  await page.getByText('Trip deleted').waitFor();

  await firstRow.click();

  await page.getByRole('heading', { name: 'Edit trip' }).waitFor();
  expect(await page.getByRole('button', { name: 'Save trip' }).count()).toBe(1);
});
