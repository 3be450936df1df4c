import { screen } from '@testing-library/react-native';
import { FONTS } from '../../../src/config/typography';
import { press } from '../../support/appDriver';
import {
  openFromMore,
  queryHeading,
  typeQuery,
  waitForIndex,
} from './referenceDriver';

describe('search', () => {
  const searchFor = query => typeQuery('Search', query);

  beforeEach(() => openFromMore('Search everything'));

  test('a suggestion runs its search', async () => {
    await press('Why is my charging slow?');
    await waitForIndex();

    expect(
      screen.getByText('Charging is slower than expected'),
    ).toBeOnTheScreen();
  });

  test('results after the best matches are grouped by type', async () => {
    await searchFor('tire pressure');

    expect(queryHeading('Best matches')).toBeOnTheScreen();
    expect(queryHeading('Guide')).toBeOnTheScreen();
  });

  test('the matching word of an excerpt is highlighted', async () => {
    await searchFor('horseshoe');

    expect(screen.getByText('horseshoe')).toHaveStyle({
      fontFamily: FONTS.bold,
    });
  });

  test('no match says so and keeps the suggestions', async () => {
    await searchFor('xylophone');

    expect(queryHeading('No matches')).toBeOnTheScreen();
    expect(screen.getByText('Winter range')).toBeOnTheScreen();
  });

  test('the start of a question is not reported as no match', async () => {
    await searchFor('why is my');

    expect(queryHeading('No matches')).toBeNull();
  });

  test('clearing the field restores the suggestions', async () => {
    await searchFor('turtle');

    await press('Clear search');

    expect(queryHeading('Try searching for')).toBeOnTheScreen();
  });

  test.each([
    ['section', 'stuck cable', 'The cable is stuck', 'Push, then pull.'],
    ['chapter', 'road trips', 'Chapter 8', 'Plan the route'],
    ['term', 'frunk', 'Frunk', 'Glossary'],
    ['light', 'turtle', 'Limited power', /^Expect slow acceleration/],
    ['connector', 'tesla plug', 'NACS (J3400)', 'Typical power'],
    ['calculator', 'trip planner', 'Calculator', 'Reset to garage values'],
  ])(
    'a %s result opens its entry',
    async (_, query, resultName, expectedText) => {
      await searchFor(query);

      await press(resultName);

      expect(screen.queryByLabelText('Search')).toBeNull();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('glossary', () => {
  const searchGlossary = query => typeQuery('Search the glossary', query);

  beforeEach(() => openFromMore('Glossary'));

  test('terms that start with a digit come first, under "#"', () => {
    expect(
      screen
        .getAllByRole('heading')
        .slice(0, 3)
        .map(({ props }) => props.children),
    ).toEqual(['Glossary', '#', 'A']);
  });

  test('a term opens its definition, which links to related terms', async () => {
    await press('ABS');

    await press('Stability control');

    expect(queryHeading('Stability control')).toBeOnTheScreen();
  });

  test('the jump index offers only letters that have terms', async () => {
    await press('Jump to a letter');

    expect(screen.getByLabelText('Jump to W')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Jump to Q')).toBeNull();
  });

  test('a query narrows the list', async () => {
    await searchGlossary('frun');

    expect(screen.getByRole('button', { name: 'Frunk' })).toBeOnTheScreen();
    expect(screen.queryByText('ABS')).toBeNull();
  });

  test('no match passes the query to the full search', async () => {
    await searchGlossary('pothole');

    await press('Search everything');
    await waitForIndex();

    expect(screen.getByText('Living with high voltage')).toBeOnTheScreen();
  });
});
