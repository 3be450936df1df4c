const { launchBrowser, openPreview } = require('../../../dev/browser');
const { openScene } = require('../../../dev/scenes');

/**
 * Launches Chromium for a test file, and returns functions that each resolve to a new page. A test
 * fails when its page reports an error or requests another origin.
 */
function setUpBrowser() {
  let browser;
  let previews = [];

  beforeAll(async () => {
    browser = await launchBrowser();
  });

  afterEach(async () => {
    const closedPreviews = previews;
    previews = [];
    await Promise.all(closedPreviews.map(({ page }) => page.context().close()));
    expect(closedPreviews.flatMap(({ problems }) => problems)).toEqual([]);
  });

  afterAll(() => browser.close());

  function registerPreview(preview) {
    previews.push(preview);
    return preview.page;
  }

  return {
    openApp: options =>
      openPreview(browser, process.env.PREVIEW_URL, options).then(
        registerPreview,
      ),
    openScenePage: (scene, options) =>
      openScene(browser, process.env.PREVIEW_URL, scene, options).then(
        registerPreview,
      ),
  };
}

module.exports = { setUpBrowser };
