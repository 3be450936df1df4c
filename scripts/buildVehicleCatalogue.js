/**
 * Builds src/content/vehicleCatalogue.json from a fueleconomy.gov vehicles.csv file.
 * Usage: npm run catalogue -- <path to vehicles.csv>
 */
const fs = require('node:fs');
const path = require('node:path');
const Papa = require('papaparse');

const OUTPUT_PATH = path.resolve(
  __dirname,
  '../src/content/vehicleCatalogue.json',
);

/** combE is measured at the wall. This fitted fraction of that energy is usable in the battery. */
const USABLE_FRACTION = 0.86;
const KWH_PER_GALLON = 33.705;
const MAX_CONSUMPTION_DISAGREEMENT = 0.05;
const NON_RETAIL_MODEL = /robo ?taxi/i;

/** Excludes rows whose kWh per 100 miles (combE) and MPGe (comb08) contradict each other. */
function isUsableRow({ atvType, model, range, combE, comb08 }) {
  const consumptionFromMpge = (100 * KWH_PER_GALLON) / Number(comb08);
  return (
    atvType === 'EV' &&
    Number(range) > 0 &&
    Math.abs(consumptionFromMpge / Number(combE) - 1) <=
      MAX_CONSUMPTION_DISAGREEMENT &&
    !NON_RETAIL_MODEL.test(model)
  );
}

/** Returns `{ [make]: { [model]: [year, rated miles, usable kWh][] } }`. */
function buildCatalogue(csvText) {
  const catalogue = {};
  const rows = Papa.parse(csvText, {
    header: true,
    skipEmptyLines: true,
  }).data.filter(isUsableRow);
  if (rows.length === 0) {
    throw new Error(
      'csvText has no battery-electric rows. Expected the columns of vehicles.csv.',
    );
  }
  for (const { make, model, year, range, combE } of rows) {
    const usableKwh = Math.round((USABLE_FRACTION * range * combE) / 10) / 10;
    const modelName = model.trim().replace(/\s+/g, ' ');
    catalogue[make] ??= {};
    catalogue[make][modelName] ??= [];
    catalogue[make][modelName].push([Number(year), Number(range), usableKwh]);
  }
  return catalogue;
}

if (require.main === module) {
  const inputPath = process.argv[2];
  if (!inputPath) {
    throw new Error(
      'Missing argument. Usage: npm run catalogue -- <path to vehicles.csv>',
    );
  }
  const catalogue = buildCatalogue(fs.readFileSync(inputPath, 'utf8'));
  fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalogue)}\n`);
  console.log(
    `Wrote ${Object.values(catalogue).flatMap(Object.values).flat().length} vehicles.`,
  );
}

module.exports = { buildCatalogue };
