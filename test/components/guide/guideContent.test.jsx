import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Provider as ReduxProvider } from 'react-redux';
import { GuideImage } from '../../../src/components/guide/GuideImage';
import { GuideMarkdown } from '../../../src/components/guide/GuideMarkdown';
import { LIGHT_THEME } from '../../../src/config/theme';
import { launchStore } from '../../support/launchStore';
import { createStorageWith } from '../../support/storedData';

async function renderWithProviders(element, settings = {}) {
  const store = await launchStore(await createStorageWith({ settings }));
  render(
    <ReduxProvider store={store}>
      <ThemeProvider theme={LIGHT_THEME}>{element}</ThemeProvider>
    </ReduxProvider>,
  );
}

async function renderMarkdown(body, settings) {
  const handlers = { onOpenTerm: jest.fn(), onOpenSection: jest.fn() };
  await renderWithProviders(
    <GuideMarkdown body={body} {...handlers} />,
    settings,
  );
  return handlers;
}

/** Presses every link, and returns the term IDs that they opened. */
async function listLinkedTermIds(body) {
  const { onOpenTerm } = await renderMarkdown(body);
  screen.queryAllByRole('link').forEach(link => fireEvent.press(link));
  return onOpenTerm.mock.calls.flat();
}

describe('glossary links', () => {
  test('a term is linked once in a body, whichever spelling comes first', async () => {
    expect(
      await listLinkedTermIds(
        'Direct current is **DC**.\n\n- DC feeds an inverter.',
      ),
    ).toEqual(['dc', 'inverter']);
  });

  test('a repeated long term does not link a shorter term inside it', async () => {
    expect(
      await listLinkedTermIds('DC fast charging, then DC fast charging.'),
    ).toEqual(['dc-fast-charging']);
  });

  test.each([
    ['a subheading', '### The inverter'],
    ['a section link', '[The inverter](section:ev-main-parts)'],
    ['a table header', '| Inverter |\n| --- |\n| Yes |'],
  ])('a term in %s is not linked', async (_, body) => {
    expect(await listLinkedTermIds(body)).toEqual([]);
  });
});

describe('other links', () => {
  test('a section link reports its section ID', async () => {
    const { onOpenSection } = await renderMarkdown(
      'See [the parts](section:ev-main-parts).',
    );

    fireEvent.press(screen.getByRole('link', { name: 'the parts' }));

    expect(onOpenSection).toHaveBeenCalledWith('ev-main-parts');
  });

  test.each(['https://example.invalid', 'section:removed'])(
    'a link to %s is plain text',
    async href => {
      await renderMarkdown(`See [this](${href}).`);

      expect(screen.getByText('See this.')).toBeOnTheScreen();
      expect(screen.queryByRole('link')).toBeNull();
    },
  );

  test('markdown image syntax renders no image', async () => {
    await renderMarkdown('![A car](https://example.invalid/car.png)');

    expect(screen.root.findAllByType('Image')).toEqual([]);
  });
});

describe('blocks', () => {
  const TABLE =
    '| Source | Efficiency | Consumption |\n| --- | --- | --- |\n| Household | 90% | 50 |';

  beforeEach(() => {
    Dimensions.set({
      window: { width: 390, height: 844, scale: 3, fontScale: 1 },
    });
  });

  test('a callout shows its label apart from its text', async () => {
    await renderMarkdown('> **Warning:** Keep clear.');

    expect(screen.getByText('Warning')).toBeOnTheScreen();
    expect(screen.getByText('Keep clear.')).toBeOnTheScreen();
  });

  test('a number is joined to its unit symbol by a no-break space', async () => {
    await renderMarkdown('Drive 4 mi (6 km) in 5 minutes.');

    expect(
      screen.getByText('Drive 4\u00a0mi (6\u00a0km) in 5 minutes.', {
        normalizer: text => text,
      }),
    ).toBeOnTheScreen();
  });

  test('an ordered list is numbered', async () => {
    await renderMarkdown('1. Park\n2. Pay');

    expect(screen.root).toHaveTextContent('1.Park2.Pay');
  });

  test('a table has columns when its words fit', async () => {
    await renderMarkdown(TABLE, { textSizeStep: 2 });

    expect(screen.getByText('Consumption')).toBeOnTheScreen();
  });

  test('a table becomes labeled values when its words do not fit', async () => {
    await renderMarkdown(TABLE, { textSizeStep: 5 });

    expect(screen.getByText('Consumption: 50')).toBeOnTheScreen();
  });
});

describe('GuideImage', () => {
  test('an unknown image shows the placeholder', async () => {
    await renderWithProviders(<GuideImage imageId="removed" />);

    expect(screen.getByText('Picture unavailable')).toBeOnTheScreen();
  });

  test('an image that fails to load shows the placeholder', async () => {
    await renderWithProviders(<GuideImage imageId="taper-curve" />);
    expect(screen.queryByText('Picture unavailable')).toBeNull();

    fireEvent(screen.root.findByType('Image'), 'error');

    expect(screen.getByText('Picture unavailable')).toBeOnTheScreen();
  });
});
