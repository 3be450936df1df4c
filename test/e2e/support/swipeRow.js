const SWIPE_DISTANCE = 120;
const STEP_COUNT = 10;

/** Swipes `row` to the left with touch events. A mouse drag would end in a click on the row. */
async function swipeRow(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await dispatchTouch(step === 0 ? 'touchStart' : 'touchMove', [
      {
        x: x + width / 2 - (SWIPE_DISTANCE * step) / STEP_COUNT,
        y: y + height / 2,
      },
    ]);
  }
  await dispatchTouch('touchEnd', []);
}

module.exports = { swipeRow };
