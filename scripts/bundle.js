// Builds the Android and iOS release bundles into build/ and compiles them to Hermes bytecode.
// The bundler and compiler flags are those of the Gradle and Xcode release builds.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_DIRECTORIES = [
  'dev',
  'test',
  'node_modules/react-native-web',
];
const BYTES_PER_MEGABYTE = 1e6;
// Bytecode size of an app that imports the same libraries and has no code of its own.
const BASELINE_MEGABYTES = 5.46;

function runCommand(executable, args) {
  execFileSync(executable, args, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

/** Returns the absolute `modulePaths` that are inside a development-only directory. */
function findDevelopmentModules(modulePaths) {
  const prefixes = DEVELOPMENT_DIRECTORIES.map(directory =>
    path.join(PROJECT_ROOT, directory, path.sep),
  );
  return modulePaths.filter(modulePath =>
    prefixes.some(prefix => modulePath.startsWith(prefix)),
  );
}

function assertNoDevelopmentModules(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = findDevelopmentModules(sources);
  if (modulePaths.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development-only modules:\n${modulePaths.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  runCommand(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}

function printBytecodeSize(platform, bytecodePath) {
  const megabytes = fs.statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  const ratio = megabytes / BASELINE_MEGABYTES;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${ratio.toFixed(2)}x the ${BASELINE_MEGABYTES} MB libraries-only baseline`,
  );
}

function buildReleaseBundle(platform) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevelopmentModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  printBytecodeSize(platform, bytecodePath);
}

if (require.main === module) {
  PLATFORMS.forEach(buildReleaseBundle);
}

module.exports = { findDevelopmentModules };
