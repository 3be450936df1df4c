import { convertDistance } from '../domain/units';

const MAKE_ALIASES = { vw: 'volkswagen', chevy: 'chevrolet' };
const MODEL_YEAR = /20[1-3]\d(?!\d)/;

let cachedEntries;

/** Loads the catalogue on the first call. Entries are newest first. */
function getEntries() {
  cachedEntries ??= Object.entries(require('./vehicleCatalogue.json'))
    .flatMap(([make, models]) =>
      Object.entries(models).flatMap(([model, versions]) => {
        const wordSuffixes = listWordSuffixes(`${make} ${model}`);
        return versions.map(([year, ratedMiles, usableBatteryKwh]) => ({
          make,
          model,
          year,
          ratedMiles,
          usableBatteryKwh,
          wordSuffixes,
        }));
      }),
    )
    .sort(
      (first, second) =>
        second.year - first.year || first.model.length - second.model.length,
    );
  return cachedEntries;
}

/**
 * Returns the name from each of its words on, unspaced, with a space before each: "Kia EV6" gives
 * " kiaev6 ev6 6". A query then matches at any word start, however it is spaced.
 */
function listWordSuffixes(name) {
  const words = name.toLowerCase().match(/[a-z]+|\d+/g);
  return words.map((_, index) => ` ${words.slice(index).join('')}`).join('');
}

export function listCatalogueMakes() {
  return [...new Set(getEntries().map(entry => entry.make))].sort(
    (first, second) => (first.toLowerCase() < second.toLowerCase() ? -1 : 1),
  );
}

/** Returns the entries that match every word of `query`. Those with the words in sequence come first. */
export function searchCatalogue(query) {
  const year = Number(MODEL_YEAR.exec(query)?.[0]);
  const words = (
    query
      .replace(MODEL_YEAR, ' ')
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? []
  ).map(word =>
    Object.hasOwn(MAKE_ALIASES, word) ? MAKE_ALIASES[word] : word,
  );
  if (!year && words.length === 0) {
    return [];
  }

  const wordPrefixes = words.map(word => ` ${word}`);
  const phrasePrefix = ` ${words.join('')}`;
  const phraseMatches = [];
  const wordMatches = [];
  for (const entry of getEntries()) {
    if (year && entry.year !== year) {
      continue;
    }
    if (entry.wordSuffixes.includes(phrasePrefix)) {
      phraseMatches.push(entry);
    } else if (
      wordPrefixes.every(prefix => entry.wordSuffixes.includes(prefix))
    ) {
      wordMatches.push(entry);
    }
  }
  return phraseMatches.concat(wordMatches);
}

/** Returns the vehicle fields of a catalogue entry, in `distanceUnit`. */
export function toVehicleFields(
  { make, model, year, ratedMiles, usableBatteryKwh },
  distanceUnit,
) {
  const ratedRange = Math.round(
    convertDistance(ratedMiles, 'mi', distanceUnit),
  );
  return {
    make,
    model,
    year,
    usableBatteryKwh,
    ratedRange,
    efficiency: ratedRange / usableBatteryKwh,
  };
}
