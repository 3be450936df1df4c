import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { analyzeTable } from '../domain/csv/analyzeTable';
import { selectVehicleSessions } from '../store/selectors/chargeSelectors';
import { selectStorageProblems } from '../store/selectors/dataSelectors';
import { runInSlices } from './runInSlices';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

/**
 * Analyzes `table` in time slices, and again after each of the user's choices.
 *
 * @returns {{ analysis, progress, answerQuestion, chooseColumn }} `analysis` is the last finished
 *   one, or null. It is out of date unless `progress` is null.
 */
export function useCsvAnalysis(table, vehicleId) {
  const today = useToday();
  const { currency, distanceUnit } = useSettings();
  const loggedSessions = useSessionsBeforeImport(vehicleId);
  const [choices, setChoices] = useState({ columns: {} });
  const [result, setResult] = useState({ analysis: null, options: null });
  const [fraction, setFraction] = useState(0);

  const options = useMemo(
    () => ({
      ...choices,
      today,
      distanceUnit,
      logCurrency: currency,
      loggedSessions,
    }),
    [choices, currency, distanceUnit, loggedSessions, today],
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    runInSlices(analyzeTable(table, options), {
      signal,
      onProgress: setFraction,
    }).then(
      analysis => {
        setResult({ analysis, options });
        setFraction(0);
      },
      error => {
        if (!signal.aborted) {
          throw error;
        }
      },
    );
    return () => controller.abort();
  }, [options, table]);

  /** A column has one role, and answers about the previous column no longer apply. */
  function chooseColumn(role, index) {
    setChoices(({ columns, ...answers }) => ({
      ...answers,
      ...(role === 'date' && { dateOrder: undefined }),
      ...(role === 'energy' && { energyUnit: undefined }),
      columns: {
        ...Object.fromEntries(
          Object.entries(columns).filter(
            ([, chosenIndex]) => chosenIndex === null || chosenIndex !== index,
          ),
        ),
        [role]: index,
      },
    }));
  }

  return {
    analysis: result.analysis,
    progress:
      result.options === options
        ? null
        : { label: 'Checking the rows', fraction },
    answerQuestion: (id, answer) =>
      setChoices(previous => ({ ...previous, [id]: answer })),
    chooseColumn,
  };
}

/**
 * Updates only when storage is loaded again, which replaces `problems`. The import's own write would
 * otherwise turn every row into a duplicate while the screen closes.
 */
function useSessionsBeforeImport(vehicleId) {
  return useSelector(
    state => ({
      problems: selectStorageProblems(state),
      sessions: selectVehicleSessions(state, vehicleId),
    }),
    (previous, next) => previous.problems === next.problems,
  ).sessions;
}
