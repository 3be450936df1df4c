/**
 * Rasterizes assets/illustrations/<directory>/<name>.svg to
 * assets/images/<directory>/<name>.png.
 *
 * Usage: npm run images [-- <SVG file or directory>...]
 */
const fs = require('node:fs');
const path = require('node:path');
const { Resvg } = require('@resvg/resvg-js');

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const SOURCE_DIRECTORY = path.join(ASSETS_DIRECTORY, 'illustrations');
const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'images');
const PARTS_PATH = path.join(SOURCE_DIRECTORY, 'parts.svg');

const RENDER_OPTIONS = {
  fitTo: { mode: 'zoom', value: 3 },
  // System fonts would make the output depend on the host.
  font: {
    loadSystemFonts: false,
    fontDirs: [path.join(ASSETS_DIRECTORY, 'fonts')],
    defaultFontFamily: 'Figtree',
  },
};

function listSourcePaths() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .map(relativePath => path.join(SOURCE_DIRECTORY, relativePath))
    .filter(filePath => filePath.endsWith('.svg') && filePath !== PARTS_PATH);
}

/** Returns the sources at or under `requestedPath`, and throws if none exist. */
function findSourcePaths(requestedPath) {
  const absolutePath = path.resolve(requestedPath);
  const sourcePaths = listSourcePaths().filter(
    sourcePath =>
      sourcePath === absolutePath ||
      sourcePath.startsWith(absolutePath + path.sep),
  );
  if (sourcePaths.length === 0) {
    throw new Error(`No illustration source matches "${requestedPath}"`);
  }
  return sourcePaths;
}

/** resvg does not resolve a `<use>` that references another file. */
function inlineParts(sourceSvg, partsSvg) {
  return sourceSvg.replace(/<\/svg>\s*$/, `<defs>${partsSvg}</defs></svg>`);
}

function buildImage(sourcePath, partsSvg) {
  const svg = inlineParts(fs.readFileSync(sourcePath, 'utf8'), partsSvg);
  const outputPath = path.join(
    OUTPUT_DIRECTORY,
    path.relative(SOURCE_DIRECTORY, sourcePath).replace(/\.svg$/, '.png'),
  );
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  fs.writeFileSync(outputPath, new Resvg(svg, RENDER_OPTIONS).render().asPng());
  console.log(path.relative(process.cwd(), outputPath));
}

function buildImages(requestedPaths) {
  const sourcePaths =
    requestedPaths.length > 0
      ? requestedPaths.flatMap(findSourcePaths)
      : listSourcePaths();
  const partsSvg = fs.readFileSync(PARTS_PATH, 'utf8');
  for (const sourcePath of sourcePaths) {
    buildImage(sourcePath, partsSvg);
  }
}

buildImages(process.argv.slice(2));
