import { scaleProgress, visitItems } from '../transfer/steps';

const getBaseKey = ({ date, kwh }) => `${date}|${Math.round(kwh * 1000)}`;
const getCostKey = ({ cost }) => Math.round(cost * 100);

/**
 * A duplicate has the date and energy of a logged session, and agrees with it as one of these rules
 * says. The closest matches are made first. The looser rules find a session whose location or cost
 * was edited, or whose cost was filled in by an earlier import.
 */
const MATCH_RULES = [
  {
    appliesTo: session => session.cost !== null,
    getKey: session => `${getCostKey(session)}|${session.location}`,
  },
  { appliesTo: session => session.cost !== null, getKey: getCostKey },
  {
    appliesTo: session => session.location !== null,
    getKey: session => session.location,
  },
  { appliesTo: session => session.cost === null, getKey: () => '' },
];

/**
 * Steps that return a set with each of `sessions` that is in `loggedSessions`. A logged session
 * matches at most one, so two equal sessions on one day both stay. Runs in linear time.
 */
export function* findDuplicates(sessions, loggedSessions) {
  const matched = new Set();
  for (const [index, rule] of MATCH_RULES.entries()) {
    yield* scaleProgress(
      index / MATCH_RULES.length,
      (index + 1) / MATCH_RULES.length,
      applyRule(rule, sessions, loggedSessions, matched),
    );
  }
  return matched;
}

/** Adds both sessions of each new match to `matched`. */
function* applyRule({ appliesTo, getKey }, sessions, loggedSessions, matched) {
  const getFullKey = session => `${getBaseKey(session)}|${getKey(session)}`;
  const candidatesByKey = new Map();
  yield* scaleProgress(
    0,
    0.5,
    visitItems(loggedSessions, session => {
      if (!matched.has(session)) {
        const key = getFullKey(session);
        const candidates = candidatesByKey.get(key) ?? [];
        candidates.push(session);
        candidatesByKey.set(key, candidates);
      }
    }),
  );
  if (candidatesByKey.size === 0) {
    return;
  }

  yield* scaleProgress(
    0.5,
    1,
    visitItems(sessions, session => {
      const loggedSession =
        appliesTo(session) &&
        !matched.has(session) &&
        candidatesByKey.get(getFullKey(session))?.pop();
      if (loggedSession) {
        matched.add(session).add(loggedSession);
      }
    }),
  );
}
