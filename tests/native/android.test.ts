import { existsSync } from 'node:fs';

import { name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { darkColors, lightColors } from '../../src/presentation/theme/colors';
import { findCaptures, readText } from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';
const DECLARED_PERMISSION =
  /"android\.permission\.(\w+)"(?! tools:node="remove")/g;
const REMOVED_PERMISSION = /"android\.permission\.(\w+)" tools:node="remove"/g;

const manifest = readText(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);
const buildScript = readText('android/app/build.gradle');

function readLibraryManifests(): string[] {
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readText);
}

it('keeps only the network permissions after merging the library manifests', () => {
  const removedPermissions = findCaptures(manifest, REMOVED_PERMISSION);

  const permissions = [manifest, ...readLibraryManifests()]
    .flatMap(text => findCaptures(text, DECLARED_PERMISSION))
    .filter(permission => !removedPermissions.includes(permission));

  expect(new Set(permissions)).toEqual(
    new Set(['ACCESS_NETWORK_STATE', 'INTERNET']),
  );
});

it('has the application id that the server lists in assetlinks.json', () => {
  expect(buildScript).toContain('applicationId "com.fanfold.app"');
});

it('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

it('starts the component that index.js registers', () => {
  expect(
    readText(`${SOURCE_DIRECTORY}/java/com/fanfold/app/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});

it('handles the fanfold and https schemes', () => {
  expect(findCaptures(manifest, /android:scheme="(.+?)"/g)).toEqual([
    'fanfold',
    'https',
  ]);
});

it('limits https links to shops and email links', () => {
  expect(findCaptures(manifest, /android:pathPrefix="(.+?)"/g)).toEqual([
    '/s/',
    '/open/',
  ]);
});

it('disables backups', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

it('leaves cleartext traffic to the build type', () => {
  expect(manifest).toContain(
    'android:usesCleartextTraffic="${usesCleartextTraffic}"',
  );
});

it('is edge to edge on every Android version', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

it('signs release builds with the release key', () => {
  expect(buildScript).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

it('declares the Maven repository inside the AsyncStorage package', () => {
  const paths = findCaptures(
    readText('android/build.gradle'),
    /uri\("\$rootDir\/\.\.\/(.+?)"\)/g,
  );

  expect(paths.filter(existsSync)).toEqual([
    'node_modules/@react-native-async-storage/async-storage/android/local_repo',
  ]);
});

it.each([
  ['values', lightColors],
  ['values-night', darkColors],
])('has the theme colors in %s', (directory, { background, primary }) => {
  const resources = readText(`${SOURCE_DIRECTORY}/res/${directory}/colors.xml`);

  expect(findCaptures(resources, />(#\w+)</g)).toEqual([background, primary]);
});
