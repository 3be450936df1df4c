/**
 * Every screen and state of the app, for the screenshots and the accessibility test. Each other
 * file of this directory exports an array of scenes.
 *
 * A scene is `{ name, isEmpty?, demoOptions?, open(page) }`. `open` starts on Home, with demo data
 * unless `isEmpty` is set.
 */
const fs = require('node:fs');
const { openPreview } = require('../browser');

const SETTLE_TIME_MS = 400;

const SCENES = fs
  .readdirSync(__dirname)
  .filter(fileName => fileName !== 'index.js')
  .flatMap(fileName => require(`./${fileName}`));

/** Opens `scene` in a new page, and waits for its fonts and images. Returns what openPreview returns. */
async function openScene(browser, url, scene, pageOptions) {
  const demoOptions = scene.isEmpty ? undefined : (scene.demoOptions ?? {});
  const preview = await openPreview(browser, url, {
    ...pageOptions,
    demoOptions,
  });
  await scene.open(preview.page);
  await preview.page.evaluate(() => document.fonts.ready);
  await preview.page.waitForTimeout(SETTLE_TIME_MS);
  return preview;
}

module.exports = { SCENES, openScene };
