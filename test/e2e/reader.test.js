const { openTab, press } = require('../../dev/browser');
const { setUpBrowser } = require('./support/setUpBrowser');

const WHEEL_STEP_COUNT = 10;

const { openApp } = setUpBrowser();

const getScrollView = page => page.getByTestId('reader-scroll-view');
const getChapterCard = page =>
  page.getByRole('button', { name: /^Chapter 2: / });

async function openChapter(page) {
  await openTab(page, 'Guide');
  await getChapterCard(page).click();
  await waitUntilIdle(page);
}

/** Layout and scroll events reach the app through frames and timers of up to 100 ms. */
function waitUntilIdle(page) {
  return page.evaluate(async () => {
    for (let roundIndex = 0; roundIndex < 3; roundIndex++) {
      await new Promise(resolve =>
        requestAnimationFrame(() => setTimeout(resolve, 120)),
      );
    }
  });
}

/** Scrolls with the mouse wheel to `fraction` of the chapter. */
async function scrollToFraction(page, fraction) {
  const distance = await getScrollView(page).evaluate(
    (element, target) =>
      (element.scrollHeight - element.clientHeight) * target -
      element.scrollTop,
    fraction,
  );
  await page.mouse.move(195, 400);
  for (let stepIndex = 0; stepIndex < WHEEL_STEP_COUNT; stepIndex++) {
    await page.mouse.wheel(0, distance / WHEEL_STEP_COUNT);
  }
  await waitUntilIdle(page);
}

/** Returns the index of the section at the top of the viewport, plus its fraction above that edge. */
function getPosition(page) {
  return getScrollView(page).evaluate(element => {
    const { top } = element.getBoundingClientRect();
    const boxes = [...element.firstChild.children].map(section =>
      section.getBoundingClientRect(),
    );
    const index = boxes.findIndex(box => box.bottom > top + 1);
    return index + (top - boxes[index].top) / boxes[index].height;
  });
}

async function leaveReader(page) {
  await press(page, 'Back');
  await waitUntilIdle(page);
}

async function chooseTextSize(page, step) {
  await press(page, 'Text size');
  await press(page, `Text size ${step}`, 'radio');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await waitUntilIdle(page);
}

test('check 9: a bookmark and halfway progress survive a restart', async () => {
  const page = await openApp();
  await openChapter(page);
  await press(page, 'Bookmark: Two ways into the battery');
  await scrollToFraction(page, 0.5);
  await page
    .getByText(/^Continue reading · (49|50|51)%$/)
    .waitFor({ state: 'attached' });

  await page.reload();

  await openTab(page, 'Guide');
  expect(await getChapterCard(page).getAttribute('aria-label')).toMatch(
    /, (49|50|51)% read$/,
  );
  await openTab(page, 'More');
  await press(page, 'Bookmarks');
  expect(
    await page
      .getByRole('button', { name: /^Two ways into the battery/ })
      .count(),
  ).toBe(1);
});

test('the position survives a change of text size and a restart', async () => {
  const page = await openApp();
  await openChapter(page);
  await scrollToFraction(page, 0.5);
  const expectedPosition = await getPosition(page);

  await chooseTextSize(page, 5);
  expect(await getPosition(page)).toBeCloseTo(expectedPosition, 1);
  await leaveReader(page);
  await page.reload();
  await openChapter(page);

  expect(await getPosition(page)).toBeCloseTo(expectedPosition, 1);
});

test('a smaller text size does not add progress', async () => {
  const page = await openApp();
  await openChapter(page);
  await chooseTextSize(page, 5);
  await scrollToFraction(page, 0.7);

  await chooseTextSize(page, 1);
  await leaveReader(page);

  expect(await getChapterCard(page).getAttribute('aria-label')).toMatch(
    /, (69|70|71)% read$/,
  );
});

test('a jump to the last section does not count as reading', async () => {
  const page = await openApp();
  await openChapter(page);

  await press(page, 'Contents');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'What to remember' })
    .click();
  await waitUntilIdle(page);
  expect(await getPosition(page)).toBeGreaterThan(5);
  await leaveReader(page);

  expect(await getChapterCard(page).getAttribute('aria-label')).toMatch(
    /, 0% read$/,
  );
});

test('a tap on the backdrop closes the glossary sheet', async () => {
  const page = await openApp();
  await openChapter(page);
  await press(page, 'alternating current', 'link');
  await waitUntilIdle(page);
  expect(await page.getByRole('dialog', { name: 'AC' }).count()).toBe(1);

  await page.mouse.click(195, 150);

  await page.getByRole('dialog').waitFor({ state: 'detached' });
});
