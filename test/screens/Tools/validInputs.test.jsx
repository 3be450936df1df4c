import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { FormProvider, useForm } from 'react-hook-form';
import { ThemeProvider } from 'react-native-paper';
import { DEFAULT_SETTINGS } from '../../../src/config/defaults';
import { LIGHT_THEME } from '../../../src/config/theme';
import CALCULATORS from '../../../src/content/calculators.json';
import { createFormatters } from '../../../src/domain/calculators/formatters';
import {
  createFormSchema,
  createPrefill,
  parseInputs,
} from '../../../src/domain/calculators/inputs';
import { CALCULATOR_BY_ID } from '../../../src/screens/Tools/calculators';

const METRIC_SETTINGS = {
  ...DEFAULT_SETTINGS,
  distanceUnit: 'km',
  volumeUnit: 'L',
  temperatureUnit: 'C',
};

const MALFORMED_NUMBER =
  /NaN|Infinity|undefined|null|\de[+-]\d|-\$?0(\.0+)?(?![.\d])/;
const SIGNED_RESULT_KEYS = ['yearlySaving', 'monthlySaving'];

/** Generates text within the limits of `field`, with a bias toward the limits themselves. */
function createInputArbitrary({ schema, inputProps }) {
  if (schema.type === 'boolean') {
    return fc.boolean();
  }
  if (schema.type === 'string') {
    return fc.constantFrom(...inputProps.options.map(option => option.value));
  }
  const { meta, tests, nullable } = schema.describe();
  const step = 10 ** -meta.maxFractionDigits;
  const { min = step, max } = Object.assign(
    {},
    ...tests.map(test => test.params),
  );
  const text = fc
    .oneof(
      fc.constantFrom(min, max),
      fc.integer({ min: Math.ceil(min), max: Math.floor(Math.min(max, 100)) }),
      fc.double({ min, max, noNaN: true }),
    )
    .map(value => value.toFixed(meta.maxFractionDigits));
  return nullable ? fc.option(text, { nil: '' }) : text;
}

function createEstimateArbitrary(calculator, settings) {
  const fields = calculator.createRows(settings).flat();
  const definition = { fields, schema: createFormSchema(fields) };
  const form = { ...definition, prefill: createPrefill(definition, {}) };
  return fc
    .record(
      Object.fromEntries(
        fields.map(field => [field.name, createInputArbitrary(field)]),
      ),
      { noNullPrototype: true },
    )
    .map(inputs => parseInputs(form, inputs))
    .filter(({ problems }) => problems.length === 0)
    .map(parsed => {
      const values = { ...settings, ...parsed.values };
      return {
        values,
        result: calculator.calculate(values),
        format: createFormatters(settings),
      };
    });
}

function assertForValidInputs(calculator, numRuns, assertEstimate) {
  const estimates = [DEFAULT_SETTINGS, METRIC_SETTINGS].map(settings =>
    createEstimateArbitrary(calculator, settings),
  );
  fc.assert(fc.property(fc.oneof(...estimates), assertEstimate), {
    seed: 3,
    numRuns,
  });
}

function listNumberEntries(object) {
  return Object.entries(object ?? {}).flatMap(([key, value]) => {
    if (typeof value === 'object') {
      return listNumberEntries(value);
    }
    return typeof value === 'number' ? [[key, value]] : [];
  });
}

function ResultViews({ calculator, estimate }) {
  const { Highlights, Overview, Details } = calculator;
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <FormProvider {...useForm()}>
        <Highlights {...estimate} />
        {Overview && <Overview {...estimate} />}
        {Details && <Details {...estimate} />}
      </FormProvider>
    </ThemeProvider>
  );
}

describe.each(CALCULATORS)('with valid inputs, $title', ({ id }) => {
  const calculator = CALCULATOR_BY_ID[id];

  test('gives finite numbers, of which only a saving is negative', () => {
    assertForValidInputs(calculator, 200, ({ result }) => {
      const invalidEntries = listNumberEntries(result).filter(
        ([key, value]) =>
          !Number.isFinite(value) ||
          (value < 0 && !SIGNED_RESULT_KEYS.includes(key)),
      );

      expect(invalidEntries).toEqual([]);
    });
  });

  test('has no malformed number in its headline or working', () => {
    assertForValidInputs(calculator, 200, estimate => {
      const texts = [
        calculator.getHeadline(estimate),
        ...calculator.listSteps(estimate),
      ].flatMap(Object.values);

      expect(texts.join('\n')).not.toMatch(MALFORMED_NUMBER);
    });
  });

  test('renders no NaN or Infinity in its text or drawings', () => {
    assertForValidInputs(calculator, 15, estimate => {
      render(<ResultViews calculator={calculator} estimate={estimate} />);

      const propTexts = screen.UNSAFE_root.findAll(
        element => typeof element.type === 'string',
      )
        .flatMap(element => Object.values(element.props))
        .filter(value => ['string', 'number'].includes(typeof value));
      screen.unmount();

      expect(propTexts.join('\n')).not.toMatch(/NaN|Infinity/);
    });
  });
});
