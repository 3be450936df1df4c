import { useWatch } from 'react-hook-form';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../config/layout';
import { parseInputs } from '../../domain/calculators/inputs';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { ScrollBody } from '../layout/ScrollBody';
import { Disclaimer } from './Disclaimer';
import { OverviewSlot } from './OverviewSlot';
import { ResultBar, ResultCard, ResultNote, ResultSurface } from './ResultCard';
import { WorkingPanel } from './WorkingPanel';

/** The window height, at a font scale of 1, below which a pinned card leaves too little for the form. */
const MIN_HEIGHT_FOR_CARD = 640;

/**
 * Pins the result above the scrolling form. The result is derived during render from the current
 * inputs, so it is never stale. `children` and `footer` keep their identity across keystrokes, so
 * React skips them.
 */
export function CalculatorLayout({ calculator, form, footer, children }) {
  const { Highlights, Overview, Details } = calculator;
  const scrollProps = useFocusedInputScroll();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height, fontScale } = useWindowDimensions();
  const isWindowShort = height / fontScale < MIN_HEIGHT_FOR_CARD;

  const { values, problems } = parseInputs(form, useWatch());
  const hasResult = problems.length === 0;
  const estimate = hasResult && createEstimate(calculator, form, values);
  const headline = hasResult
    ? calculator.getHeadline(estimate)
    : describeProblems(problems);
  const highlights = hasResult ? (
    <Highlights {...estimate} />
  ) : (
    <ResultNote>The result appears here as you type.</ResultNote>
  );

  return (
    <>
      <View style={styles.pinned}>
        {isKeyboardVisible || isWindowShort ? (
          <ResultBar headline={headline} hasResult={hasResult} />
        ) : (
          <ResultCard headline={headline} hasResult={hasResult}>
            {highlights}
          </ResultCard>
        )}
      </View>
      <ScrollBody {...scrollProps}>
        {(isWindowShort || Overview) && (
          <OverviewSlot hasResult={hasResult}>
            {isWindowShort && <ResultSurface>{highlights}</ResultSurface>}
            {Overview && <Overview {...estimate} />}
          </OverviewSlot>
        )}
        <Disclaimer>An estimate for planning. {calculator.caveat}</Disclaimer>
        {children}
        {hasResult && Details && <Details {...estimate} />}
        <WorkingPanel
          listSteps={hasResult ? () => calculator.listSteps(estimate) : null}
          omissions={calculator.omissions}
        />
        {footer}
      </ScrollBody>
    </>
  );
}

function createEstimate(calculator, { settings, format }, fieldValues) {
  const { distanceUnit, volumeUnit, temperatureUnit } = settings;
  const values = { ...fieldValues, distanceUnit, volumeUnit, temperatureUnit };
  return { values, result: calculator.calculate(values), format };
}

/** An invalid input takes precedence over blank ones. */
function describeProblems(problems) {
  const invalidProblem = problems.find(problem => !problem.isBlank);
  if (invalidProblem) {
    return {
      label: `Check “${invalidProblem.field.label}”`,
      value: invalidProblem.message,
    };
  }
  return {
    label: 'Still needed',
    value: problems.map(problem => problem.field.label).join(', '),
  };
}

const styles = StyleSheet.create({
  pinned: { ...CONTENT_COLUMN, paddingBottom: SPACING.sm },
});
