import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import {
  PROJECT_ROOT,
  findCaptures,
  readProjectFile,
  readXmlFile,
  resolveProjectPath,
} from './projectFiles';

const APP_DIRECTORY = resolveProjectPath('android/app');
const RELEASE_SOURCE_SETS = ['main', 'release'];
const buildScript = readProjectFile('android/app/build.gradle');

function listAutolinkedDirectories() {
  const output = execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
    },
  );
  return Object.values(JSON.parse(output).dependencies)
    .filter(({ platforms }) => platforms.android)
    .map(({ platforms }) => platforms.android.sourceDir);
}

/** Returns the uses-permission elements of every manifest in a Gradle module's `sourceSets`. */
function readPermissions(moduleDirectory, sourceSets) {
  return sourceSets
    .map(sourceSet => path.join(moduleDirectory, 'src', sourceSet))
    .filter(directory => fs.existsSync(directory))
    .flatMap(directory =>
      fs
        .readdirSync(directory)
        .filter(fileName => fileName.startsWith('AndroidManifest'))
        .map(fileName => readXmlFile(path.join(directory, fileName))),
    )
    .flatMap(manifest => findCaptures(manifest, /<uses-permission([^>]*)>/g))
    .map(attributes => ({
      name: attributes.match(/android:name="(.*?)"/)[1],
      isRemoved: attributes.includes('tools:node="remove"'),
    }));
}

describe('permissions', () => {
  const appPermissions = readPermissions(APP_DIRECTORY, RELEASE_SOURCE_SETS);

  test('the release app declares none', () => {
    expect(appPermissions.filter(({ isRemoved }) => !isRemoved)).toEqual([]);
  });

  test('the release app removes each one that an autolinked library declares', () => {
    const removedNames = appPermissions
      .filter(({ isRemoved }) => isRemoved)
      .map(({ name }) => name);

    const libraryNames = listAutolinkedDirectories()
      .flatMap(directory => readPermissions(directory, RELEASE_SOURCE_SETS))
      .map(({ name }) => name);

    expect(libraryNames).not.toHaveLength(0);
    expect(removedNames).toEqual(expect.arrayContaining(libraryNames));
  });

  test('the debug app declares INTERNET to reach Metro', () => {
    expect(readPermissions(APP_DIRECTORY, ['debug'])).toEqual([
      { name: 'android.permission.INTERNET', isRemoved: false },
    ]);
  });
});

describe('backup', () => {
  test('the manifest disables it and references the extraction rules', () => {
    const manifest = readXmlFile('android/app/src/main/AndroidManifest.xml');

    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every storage domain',
    section => {
      const rules = readXmlFile(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      );
      const [, sectionRules] = rules.match(
        new RegExp(`<${section}>(.*)</${section}>`, 's'),
      );

      expect(
        findCaptures(sectionRules, /<exclude domain="(\w+)" path="\."/g),
      ).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
    },
  );
});

test('the release build is signed with the upload key, not the debug key', () => {
  const [, releaseBuildType] = buildScript.match(
    /buildTypes \{.*?release \{(.*?)\}/s,
  );

  expect(findCaptures(releaseBuildType, /signingConfigs\.(.*)/g)).toEqual([
    'findByName("upload")',
  ]);
});

test('versionName equals the package version', () => {
  expect(findCaptures(buildScript, /versionName "(.*)"/g)).toEqual([version]);
});
