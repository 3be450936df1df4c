import { useFormContext } from 'react-hook-form';
import { MAX_YEAR_COUNT } from '../../domain/calculators/limits';
import { LineChart } from '../charts/LineChart';

const YEARS = Array.from({ length: MAX_YEAR_COUNT + 1 }, (_, year) => year);
const X_TICKS = YEARS.filter(year => year % 5 === 0).map(value => ({
  value,
  label: value === 0 ? 'New' : `${value} yr`,
}));

/**
 * A LineChart from year 0 to MAX_YEAR_COUNT, with a marker on the first series at `yearCount`. A
 * touch sets the `yearCount` field of the enclosing form.
 *
 * @param series As for LineChart, with `getValue(year)` instead of `points`.
 */
export function YearChart({ series, yearCount, formatValue, ...chartProps }) {
  const { getValues, setValue } = useFormContext();
  const markedValue = series[0].getValue(yearCount);

  function selectYear(x) {
    const text = String(Math.min(Math.max(Math.round(x), 1), MAX_YEAR_COUNT));
    if (text !== getValues('yearCount')) {
      setValue('yearCount', text);
    }
  }

  return (
    <LineChart
      series={series.map(({ getValue, ...line }) => ({
        ...line,
        points: YEARS.map(year => ({ x: year, y: getValue(year) })),
      }))}
      marker={{
        x: yearCount,
        y: markedValue,
        label: `Year ${yearCount}: ${formatValue(markedValue)}`,
      }}
      xTicks={X_TICKS}
      onTouchX={selectYear}
      {...chartProps}
    />
  );
}
