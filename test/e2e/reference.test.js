const { openTab, press } = require('../../dev/browser');
const { setUpBrowser } = require('./support/setUpBrowser');

const SMALL_PHONE = { width: 320, height: 568 };
const DRAG_STEP_COUNT = 10;
const POLL_TIMEOUT_MS = 5000;

const { openApp } = setUpBrowser();

async function openFromMore(buttonName, options) {
  const page = await openApp(options);
  await openTab(page, 'More');
  await press(page, buttonName);
  return page;
}

/** Moves one finger per entry of `distances` horizontally from the center of `locator`. */
async function dragFingers(page, locator, distances) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = step =>
    distances.map((distance, id) => ({
      id,
      x: x + width / 2 + (distance * step) / DRAG_STEP_COUNT,
      y: y + height / 2,
    }));
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 1 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** Resolves to the top of `locator` once it is inside the viewport. */
async function waitForTopInViewport(page, locator) {
  const element = await locator.elementHandle();
  await page.waitForFunction(
    node => {
      const { top } = node.getBoundingClientRect();
      return top >= 0 && top < window.innerHeight;
    },
    element,
    { timeout: POLL_TIMEOUT_MS },
  );
  return (await locator.boundingBox()).y;
}

test('the jump index scrolls a letter to the top of the glossary on a small phone', async () => {
  const page = await openFromMore('Glossary', SMALL_PHONE);
  await press(page, 'Jump to a letter');

  await press(page, 'Jump to T');

  const heading = page.getByRole('heading', { name: 'T', exact: true });
  expect(await waitForTopInViewport(page, heading)).toBeLessThan(160);
});

test('a glossary search result opens the list at its term', async () => {
  const page = await openFromMore('Search everything');
  await page.getByRole('textbox').fill('telematics');
  await press(page, /^Definition Telematics/i);

  await press(page, 'Close');

  const row = page.getByRole('button', { name: /^Telematics/ });
  expect(await waitForTopInViewport(page, row)).toBeLessThan(300);
});

test('a swipe reveals the delete button of a bookmark', async () => {
  const page = await openFromMore('Bookmarks', { demoOptions: {} });

  await dragFingers(
    page,
    page.getByRole('button', { name: /Chapter 4/ }),
    [-140],
  );
  await page.getByLabel('Delete', { exact: true }).first().click();

  await page.getByText('Bookmark removed').waitFor();
  expect(await page.getByRole('button', { name: /Chapter 4/ }).count()).toBe(0);
});

test('a swipe moves the next picture to the center of the viewer', async () => {
  const page = await openFromMore('Gallery');
  await press(page, 'What is under the floor');

  await dragFingers(
    page,
    page.getByRole('img', { name: /see-through car/ }),
    [-250],
  );

  await page.getByRole('heading', { name: /^2 of/ }).waitFor();
  const { x } = await page
    .getByRole('img', { name: /A tap fills a tank/ })
    .boundingBox();
  expect(x).toBeCloseTo(0);
});

test('a pinch enlarges the picture in the viewer', async () => {
  const page = await openFromMore('Gallery');
  await press(page, 'What is under the floor');
  const picture = page.getByRole('img', { name: /see-through car/ });

  await dragFingers(page, picture, [-180, 180]);

  await page.getByRole('button', { name: 'Zoom out' }).waitFor();
  expect((await picture.boundingBox()).width).toBeGreaterThan(600);
});
