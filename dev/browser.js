/** Drives the preview in Chromium, for the end-to-end tests, the screenshots and the benchmark. */
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic'],
  });
}

/**
 * Opens the preview with its own empty storage.
 *
 * @param demoOptions The options of createDemoData. Without them the app starts empty.
 * @returns {{ page, problems }} `problems` collects page errors, console errors and every request
 *   to another origin, which is also blocked.
 */
async function openPreview(
  browser,
  url,
  { demoOptions, width = 390, height = 844, colorScheme = 'light' } = {},
) {
  const context = await browser.newContext({
    viewport: { width, height },
    colorScheme,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const problems = [];
  page.on('pageerror', error => problems.push(`Page error: ${error.message}`));
  page.on(
    'console',
    message =>
      message.type() === 'error' &&
      problems.push(`Console error: ${message.text()}`),
  );
  await context.route(
    requestUrl => requestUrl.origin !== new URL(url).origin,
    route => {
      problems.push(`External request: ${route.request().url()}`);
      return route.abort();
    },
  );

  await page.goto(url);
  if (demoOptions) {
    await page.evaluate(options => window.loadDemoData(options), demoOptions);
    await page.reload();
  }
  await page.getByRole('tab', { name: 'Home tab' }).waitFor();
  return { page, problems };
}

/** Clicks the first visible control with `role` whose accessible name contains `name`. */
function press(page, name, role = 'button') {
  return page.getByRole(role, { name }).first().click();
}

function openTab(page, title) {
  return press(page, `${title} tab`, 'tab');
}

async function openSettings(page) {
  await openTab(page, 'More');
  await press(page, 'Settings');
}

async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    const input = page.getByRole('textbox', { name, exact: true });
    await input.fill(text);
    await input.blur();
  }
}

/** Presses the button that opens the file dialog, and picks a file with `name` and `text`. */
async function chooseFile(page, buttonName, { name, text }) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, buttonName),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

/** Presses the button that saves a file, and resolves to its `{ name, filePath }`. */
async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    filePath: await download.path(),
  };
}

module.exports = {
  launchBrowser,
  openPreview,
  press,
  openTab,
  openSettings,
  fillFields,
  chooseFile,
  downloadFile,
};
