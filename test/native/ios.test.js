import fs from 'node:fs';
import { version } from '../../package.json';
import {
  findCaptures,
  readProjectFile,
  readXmlFile,
  resolveProjectPath,
} from './projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readXmlFile('ios/Ohmward/Info.plist');
const xcodeProject = readProjectFile('ios/Ohmward.xcodeproj/project.pbxproj');
const resourceNames = findCaptures(
  xcodeProject,
  /\/\* (\S+) in Resources \*\/,/g,
);

function listFontFiles(directory) {
  return fs
    .readdirSync(resolveProjectPath(directory))
    .filter(fileName => fileName.endsWith('.ttf'));
}

test('UIAppFonts registers the text fonts and the icon font', () => {
  const expectedFonts = [
    ...listFontFiles('assets/fonts'),
    ...listFontFiles(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    ),
  ];

  const [, entries] = infoPlist.match(/<key>UIAppFonts<\/key>(.*?)<\/array>/s);

  expect(findCaptures(entries, /<string>(.*?)</g).sort()).toEqual(
    expectedFonts.sort(),
  );
});

test('the target copies exactly the fonts in assets/fonts', () => {
  const copiedFonts = resourceNames.filter(name => name.endsWith('.ttf'));

  expect(copiedFonts.sort()).toEqual(listFontFiles('assets/fonts').sort());
});

test('the target copies the privacy manifest', () => {
  expect(resourceNames).toContain('PrivacyInfo.xcprivacy');
});

test('Info.plist declares no permission', () => {
  expect(findCaptures(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual([]);
});

test('the app icon has no alpha channel', () => {
  const png = fs.readFileSync(
    resolveProjectPath(
      'ios/Ohmward/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test('MARKETING_VERSION equals the package version in both configurations', () => {
  expect(findCaptures(xcodeProject, /MARKETING_VERSION = (.*);/g)).toEqual([
    version,
    version,
  ]);
});
