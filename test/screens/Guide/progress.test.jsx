import { screen } from '@testing-library/react-native';
import { CHAPTERS } from '../../../src/content/guide';
import ROADMAP_PHASES from '../../../src/content/roadmap.json';
import { launchApp, openTab, press } from '../../support/appDriver';
import { buildProgress, pressText } from '../../support/guideDriver';
import { buildSession, buildVehicle } from '../../support/records';
import { readStoredData } from '../../support/storedData';

const TIMESTAMP = new Date(2027, 0, 5, 23, 30).toISOString();
const STEPS = ROADMAP_PHASES.flatMap(phase => phase.steps);

const buildChecks = stepCount =>
  STEPS.slice(0, stepCount).map(({ id }) => ({
    stepId: id,
    checkedAt: TIMESTAMP,
  }));

async function launchFromMore(title, data) {
  await launchApp(data);
  await openTab('More');
  await press(title);
}

describe('the reading row on Home', () => {
  test('offers the first chapter on a fresh install', async () => {
    await launchApp();

    await pressText('Start reading · 7 min');

    expect(screen.getByText(CHAPTERS[0].sections[0].heading)).toBeOnTheScreen();
  });

  test('shows the chapter in progress with its percentage', async () => {
    await launchApp({ readingProgress: [buildProgress({ scrollPct: 0.48 })] });

    expect(
      screen.getByRole('button', { name: 'Continue reading · 48%' }),
    ).toHaveTextContent(/Charging basics/);
  });

  test('says when every chapter is read', async () => {
    await launchApp({
      readingProgress: CHAPTERS.map(({ id }) =>
        buildProgress({ chapterId: id, completed: true }),
      ),
    });

    expect(screen.getByText('You have read all 12 chapters')).toBeOnTheScreen();
  });
});

describe('the roadmap row on Home', () => {
  test('moves to the next step when its step is checked', async () => {
    await launchApp();

    await press('Note how far you drive in a week', 'checkbox');

    expect(screen.getByText('Decide where you will charge')).toBeOnTheScreen();
  });

  test('offers Undo for a checked step', async () => {
    const { storage } = await launchApp();
    await press('Note how far you drive in a week', 'checkbox');

    await press('Undo');

    expect((await readStoredData(storage)).roadmapChecks).toEqual([]);
  });

  test('says when every step is done', async () => {
    await launchApp({ roadmapChecks: buildChecks(STEPS.length) });

    expect(screen.getByText('Every step is done')).toBeOnTheScreen();
  });
});

describe('Roadmap', () => {
  test("checking a step raises its phase's percentage", async () => {
    await launchFromMore('Roadmap', { roadmapChecks: buildChecks(1) });

    await press('Decide where you will charge', 'checkbox');

    expect(screen.getByText('2 of 8 steps · 25%')).toBeOnTheScreen();
  });

  test('a checked step can be unchecked', async () => {
    await launchFromMore('Roadmap', { roadmapChecks: buildChecks(1) });

    await press('Note how far you drive in a week', 'checkbox');

    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  test('opens with only the first unfinished phase expanded', async () => {
    await launchFromMore('Roadmap', { roadmapChecks: buildChecks(9) });

    expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(
      /^Home charging setup/,
    );
  });

  test('ignores a check of an unknown step', async () => {
    await launchFromMore('Roadmap', {
      roadmapChecks: [{ stepId: 'removed-step', checkedAt: TIMESTAMP }],
    });

    expect(screen.getByText('0 of 38 steps')).toBeOnTheScreen();
  });

  test('completing a phase shows the achievement toast', async () => {
    await launchFromMore('Roadmap', { roadmapChecks: buildChecks(7) });

    await press('Check the battery and its warranty', 'checkbox');

    expect(screen.getByText('Milestone')).toBeOnTheScreen();
  });

  test.each([
    ['Before buying', 'If you cannot charge at home', 'Charging at home'],
    ['Before buying', 'Real range calculator', 'Real range'],
    ['Before buying', 'Connectors', 'Connectors'],
    ['First week', 'Add your EV', 'Add your EV'],
    ['First week', 'Warning lights', 'Warning lights'],
    ['First month', 'Open your garage', 'Garage'],
    ['First month', 'Help on the road', 'Help on the road'],
    ['Confident daily use', 'Back up your data', /^Back ?up/],
  ])(
    'in %s, the link "%s" opens its screen',
    async (phaseTitle, label, heading) => {
      await launchFromMore('Roadmap', {
        roadmapChecks: buildChecks(STEPS.length),
      });
      await pressText(phaseTitle);

      await pressText(label);

      expect(screen.getAllByRole('heading')[0]).toHaveTextContent(heading);
    },
  );

  test('the step that adds an EV links to the garage once a vehicle exists', async () => {
    await launchFromMore('Roadmap', { vehicles: [buildVehicle()] });
    await pressText('First week');

    await pressText('Open your garage');

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Garage');
  });
});

describe('Achievements', () => {
  test('a locked achievement shows its progress', async () => {
    await launchFromMore('Achievements', {
      vehicles: [buildVehicle()],
      chargeSessions: [buildSession(), buildSession(), buildSession()],
    });

    expect(
      screen.getByLabelText(
        'Creature of habit. Log 10 charges. Locked, 3 of 10',
      ),
    ).toBeOnTheScreen();
  });

  test('an unlocked achievement shows its local date, also without its records', async () => {
    await launchFromMore('Achievements', {
      achievements: [{ id: 'first-charge', unlockedAt: TIMESTAMP }],
    });

    expect(
      screen.getByLabelText(
        'Plugged in. Log your first charge. Unlocked Jan 5, 2027',
      ),
    ).toBeOnTheScreen();
  });
});
