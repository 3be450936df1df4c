/** Captures every scene of dev/scenes/ into build/screenshots/. docs/testing.md lists the options. */
const path = require('node:path');
const { parseArgs } = require('node:util');
const { launchBrowser } = require('../dev/browser');
const { startPreviewServer } = require('../dev/previewServer');
const { SCENES, openScene } = require('../dev/scenes');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../build/screenshots');
const HEIGHT_BY_WIDTH = { 320: 568, 390: 844, 820: 1180 };
const THEME_SWITCH_TIME_MS = 300;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    widths: { type: 'string', default: Object.keys(HEIGHT_BY_WIDTH).join(',') },
    height: { type: 'string' },
    url: { type: 'string' },
  },
});

/** Returns the problems that the page reported. */
async function captureScene(browser, url, scene, width) {
  const height = Number(options.height ?? HEIGHT_BY_WIDTH[width]);
  const { page, problems } = await openScene(browser, url, scene, {
    width,
    height,
  });
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_SWITCH_TIME_MS);
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        `${scene.name}.${width}.${colorScheme}.png`,
      ),
    });
  }
  await page.context().close();
  return problems;
}

async function captureScreenshots() {
  const server = options.url
    ? null
    : await startPreviewServer({ isMinified: true });
  const browser = await launchBrowser();
  try {
    for (const scene of SCENES.filter(({ name }) =>
      new RegExp(options.only).test(name),
    )) {
      for (const width of options.widths.split(',').map(Number)) {
        const problems = await captureScene(
          browser,
          options.url ?? server.url,
          scene,
          width,
        );
        console.log([`${scene.name} at ${width}`, ...problems].join('\n  '));
      }
    }
  } finally {
    await browser.close();
    await server?.close();
  }
  console.log(`Screenshots are in ${path.relative('.', OUTPUT_DIRECTORY)}`);
}

captureScreenshots();
