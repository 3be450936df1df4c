const { AxeBuilder } = require('@axe-core/playwright');
const { SCENES } = require('../../dev/scenes');
const { setUpBrowser } = require('./support/setUpBrowser');

const THEME_SWITCH_TIME_MS = 300;

const { openScenePage } = setUpBrowser();

async function findSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(THEME_SWITCH_TIME_MS);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
    );
}

test.each(SCENES)(
  '$name has no serious axe violation in either theme',
  async scene => {
    const page = await openScenePage(scene);

    const violations = [
      ...(await findSeriousViolations(page, 'light')),
      ...(await findSeriousViolations(page, 'dark')),
    ];

    expect(violations).toEqual([]);
  },
);
