const { openTab, press } = require('../browser');

async function openFromMore(page, ...buttonNames) {
  await openTab(page, 'More');
  for (const name of buttonNames) {
    await press(page, name);
  }
}

/** Types `query`, and waits for `expectedHeading`, because the index is built in the background. */
async function typeQuery(page, query, expectedHeading) {
  await page.getByRole('textbox').fill(query);
  await page.getByRole('heading', { name: expectedHeading }).waitFor();
}

function createScene(name, ...buttonNames) {
  return { name, open: page => openFromMore(page, ...buttonNames) };
}

function createQueryScene(name, buttonName, query, expectedHeading) {
  return {
    name,
    async open(page) {
      await openFromMore(page, buttonName);
      await typeQuery(page, query, expectedHeading);
    },
  };
}

module.exports = [
  createScene('more'),
  createScene('search', 'Search everything'),
  createQueryScene(
    'search-results',
    'Search everything',
    'red battery',
    'Best matches',
  ),
  createQueryScene(
    'search-no-match',
    'Search everything',
    'xylophone',
    'No matches',
  ),
  createScene('lights', 'Warning lights'),
  createScene('lights-grid', 'Warning lights', 'Show as a grid'),
  createQueryScene(
    'lights-matches',
    'Warning lights',
    'exclamation mark',
    'Closest matches',
  ),
  createQueryScene(
    'lights-no-match',
    'Warning lights',
    'xylophone',
    'No light matches',
  ),
  createScene('lights-detail', 'Warning lights', 'Brake system'),
  createScene('connectors', 'Connectors'),
  createScene('road-help', 'Help on the road'),
  createScene('road-help-checklist', 'Help on the road', 'Cable is stuck'),
  createScene('glossary', 'Glossary'),
  createScene('glossary-index', 'Glossary', 'Jump to a letter'),
  createQueryScene(
    'glossary-no-match',
    'Glossary',
    'xylophone',
    'No term matches',
  ),
  createScene('gallery', 'Gallery'),
  createScene('gallery-viewer', 'Gallery', 'What is under the floor'),
  createScene('bookmarks', 'Bookmarks'),
  { ...createScene('bookmarks-empty', 'Bookmarks'), isEmpty: true },
];
