import { findDevelopmentModules } from '../../scripts/bundle';
import { resolveProjectPath } from './projectFiles';

test.each([
  'dev/index.js',
  'test/support/storage.js',
  'node_modules/react-native-web/dist/index.js',
])('a release bundle may not contain %s', relativePath => {
  const modulePath = resolveProjectPath(relativePath);

  expect(findDevelopmentModules([modulePath])).toEqual([modulePath]);
});

test.each([
  'index.js',
  'devices/index.js',
  'node_modules/react-native/index.js',
  'node_modules/library/dev/index.js',
])('a release bundle may contain %s', relativePath => {
  expect(findDevelopmentModules([resolveProjectPath(relativePath)])).toEqual(
    [],
  );
});
